import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import type { StackRoutes } from "./routes";

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ["tiba://"],
  config: {
    initialRouteName: "Tabs",
    screens: { TrackingResult: "track/:waybill" },
  },
  // By default any route name is a path, which would open a screen without its parameters.
  getStateFromPath: (path, config) =>
    /^\/?track\/[^/]+\/?$/.test(path) ? getStateFromPath(path, config) : undefined,
};
