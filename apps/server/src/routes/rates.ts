import { rateTableSchema } from "@tiba/core";
import type { FastifyInstance } from "fastify";
import { problemResponse } from "../plugins/openApi";
import type { ServerOptions } from "../serverOptions";
import { createRateCache } from "../upstreams/rates/rateCache";
import { requireUpstream } from "../upstreams/requireUpstream";

export function registerRateRoutes(server: FastifyInstance, { upstreams }: ServerOptions): void {
  const rateCache =
    upstreams.rates && createRateCache(upstreams.rates, server.createUpstreamDeadline, server.log);

  server.get(
    "/rates",
    {
      schema: {
        summary: "Current tax exchange rates",
        response: { 200: rateTableSchema, default: problemResponse },
      },
      config: { isPublic: true },
    },
    () => requireUpstream(rateCache, "RATES_URL").getCurrentRates(),
  );
}
