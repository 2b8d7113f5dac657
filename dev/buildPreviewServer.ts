import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { buildDevServer } from "./buildDevServer";

const EXPORT_DIRECTORY = fileURLToPath(new URL("preview/dist", import.meta.url));

/** Builds the development API, without a log, and has it serve `npm run export:preview`'s output. */
export async function buildPreviewServer(documentCount?: number): Promise<FastifyInstance> {
  const server = await buildDevServer({
    documentCount,
    trustedProxies: ["127.0.0.1"],
    logStream: { write: () => undefined },
  });
  await server.register(async (scope) => {
    scope.addHook("onRequest", async (_request, reply) =>
      reply.raw.removeHeader("content-security-policy"),
    );
    await scope.register(fastifyStatic, { root: EXPORT_DIRECTORY });
    scope.get("/track/:waybill", (_request, reply) => reply.sendFile("index.html"));
  });
  return server;
}
