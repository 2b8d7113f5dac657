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

/** Sets the headers for a CDN and returns the payload. Each immutable `body` is serialized once. */
export function preparePublicJson(reply: FastifyReply, body: object): Buffer {
  const response = responsesByBody.get(body) ?? serializePublicResponse(body);
  responsesByBody.set(body, response);
  reply.headers(response.headers);
  return response.payload;
}
