import { healthSchema } from "@tiba/core";
import type { FastifyInstance } from "fastify";

export function registerHealthRoute(server: FastifyInstance): void {
  server.get(
    "/health",
    {
      schema: { summary: "Liveness check; calls no upstream", response: { 200: healthSchema } },
      config: { rateLimit: false },
    },
    () => ({ status: "ok" }),
  );
}
