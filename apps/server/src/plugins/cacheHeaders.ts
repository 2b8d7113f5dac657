import etag from "@fastify/etag";
import type { FastifyInstance } from "fastify";

declare module "fastify" {
  interface FastifyContextConfig {
    /** Marks a route's response as identical for every client, and so cacheable by a CDN. */
    isPublic?: boolean;
  }
}

const PUBLIC_CACHE_CONTROL = "public, max-age=300, stale-if-error=86400";

/** Makes every response `no-store` unless its route sets `config.isPublic`. */
export async function registerCacheHeaders(server: FastifyInstance): Promise<void> {
  server.addHook("onRequest", (request, reply, done) => {
    const { isPublic } = request.routeOptions.config;
    reply.header("cache-control", isPublic ? PUBLIC_CACHE_CONTROL : "no-store");
    done();
  });
  await server.register(etag);
}
