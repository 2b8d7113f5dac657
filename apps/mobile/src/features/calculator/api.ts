import { tariffTableSchema } from "@tiba/core";
import { createCachedResource } from "../../services/http/cachedResource";

export const tariffResource = createCachedResource({
  name: "tariffs",
  path: "/config/tariffs",
  schema: tariffTableSchema,
});
