import rateLimit from "@fastify/rate-limit";
import type { FastifyInstance } from "fastify";

/** Limits requests per client address and route. A route can set its own `config.rateLimit`. */
export async function registerRateLimit(
  server: FastifyInstance,
  requestsPerMinute: number,
): Promise<void> {
  // The plugin keeps a separate counter only for routes that have their own configuration.
  server.addHook("onRoute", (route) => {
    route.config = { rateLimit: {}, ...route.config };
  });
  await server.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: 60_000,
    // A CDN would serve one client's counters to every other client.
    addHeadersOnExceeding: {
      "x-ratelimit-limit": false,
      "x-ratelimit-remaining": false,
      "x-ratelimit-reset": false,
    },
  });
}
