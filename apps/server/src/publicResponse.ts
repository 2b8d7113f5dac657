import { hash } from "node:crypto";
import type { FastifyReply } from "fastify";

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
    "x-content-type-options": "nosniff",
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
