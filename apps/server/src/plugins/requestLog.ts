import type { FastifyInstance } from "fastify";

/** Logs one line per request, with the route pattern instead of the URL and no client address. */
export function registerRequestLog(server: FastifyInstance): void {
  server.addHook("onResponse", (request, reply, done) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
    done();
  });
}
