import type { FastifyInstance } from "fastify";

/** Shorter than the app's 15 s timeout, so that the app receives a problem document. */
export const DEFAULT_UPSTREAM_TIMEOUT_MS = 12_000;

declare module "fastify" {
  interface FastifyInstance {
    /** Returns the signal that every upstream call of one request shares. */
    createUpstreamDeadline: () => AbortSignal;
  }
}

export function registerUpstreamDeadline(
  server: FastifyInstance,
  timeoutMs: number = DEFAULT_UPSTREAM_TIMEOUT_MS,
): void {
  server.decorate("createUpstreamDeadline", () => AbortSignal.timeout(timeoutMs));
}
