import swagger from "@fastify/swagger";
import { problemSchema } from "@tiba/core";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import packageManifest from "../../package.json";

/** The `default` response of every route schema. */
export const problemResponse = {
  description: "RFC 9457 problem document",
  content: { "application/problem+json": { schema: problemSchema } },
};

export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Tiba API", version: packageManifest.version },
      components: { securitySchemes: { portalToken: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });
}
