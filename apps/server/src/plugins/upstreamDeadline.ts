import type { FastifyInstance } from "fastify";

/** Shorter than the app's 15 s timeout, so that the app receives a problem document. */
export const DEFAULT_UPSTREAM_TIMEOUT_MS = 12_000;

/** Runs `callUpstream` with the signal that all upstream calls of one request share. */
export type DeadlineRunner = <Result>(
  callUpstream: (signal: AbortSignal) => Promise<Result>,
) => Promise<Result>;

declare module "fastify" {
  interface FastifyInstance {
    runWithDeadline: DeadlineRunner;
  }
}

export function registerUpstreamDeadline(
  server: FastifyInstance,
  timeoutMs: number = DEFAULT_UPSTREAM_TIMEOUT_MS,
): void {
  // Unlike `AbortSignal.timeout`, this frees the timer as soon as the call ends.
  const runWithDeadline: DeadlineRunner = async (callUpstream) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await callUpstream(controller.signal);
    } finally {
      clearTimeout(timer);
    }
  };
  server.decorate("runWithDeadline", runWithDeadline);
}
