import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import type { StackRoutes } from "./routes";

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ["tiba://", createURL("/")],
  config: {
    initialRouteName: "Tabs",
    screens: { TrackingResult: "track/:waybill" },
  },
  // By default any route name is a path, which would open a screen without its parameters.
  getStateFromPath: (path, config) =>
    /^\/?track\/[^/]+\/?$/.test(path) ? getStateFromPath(path, config) : undefined,
};
