import type { FastifyInstance } from "fastify";
import { preparePublicJson } from "../publicResponse";

export function registerOpenApiRoute(server: FastifyInstance): void {
  server.get("/openapi.json", { schema: { hide: true } }, (_request, reply) =>
    preparePublicJson(reply, server.swagger()),
  );
}
