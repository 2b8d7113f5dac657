import { hash } from "node:crypto";
import etag from "@fastify/etag";
import type { FastifyInstance, FastifyReply } from "fastify";

interface SerializedResponse {
  headers: Record<string, string>;
  payload: Buffer;
}

const responsesByBody = new WeakMap<object, SerializedResponse>();

function serializePublicResponse(body: object): SerializedResponse {
  const payload = Buffer.from(JSON.stringify(body));
  const headers = {
    "content-type": "application/json; charset=utf-8",
    "cache-control": "public, max-age=300, stale-if-error=86400",
    etag: `"${hash("sha1", payload, "base64")}"`,
  };
  return { headers, payload };
}

/** Sends a response that a CDN may cache. Each immutable `body` object is serialized once. */
export function sendPublicJson(reply: FastifyReply, body: object): FastifyReply {
  const response = responsesByBody.get(body) ?? serializePublicResponse(body);
  responsesByBody.set(body, response);
  return reply.headers(response.headers).send(response.payload);
}

/** Makes every response `no-store` unless `sendPublicJson` sends it, and answers `If-None-Match`. */
export async function registerCacheHeaders(server: FastifyInstance): Promise<void> {
  server.addHook("onRequest", (_request, reply, done) => {
    reply.header("cache-control", "no-store");
    done();
  });
  await server.register(etag);
}
