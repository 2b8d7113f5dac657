import type { FastifyInstance } from "fastify";
import { sendPublicJson } from "../publicResponse";

export function registerOpenApiRoute(server: FastifyInstance): void {
  server.get("/openapi.json", { schema: { hide: true } }, (_request, reply) =>
    sendPublicJson(reply, server.swagger()),
  );
}
