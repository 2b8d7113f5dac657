import etag from "@fastify/etag";
import helmet from "@fastify/helmet";
import Fastify, { LogController, type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { registerOpenApi } from "./plugins/openApi";
import { registerProblemHandlers, sendProblem } from "./plugins/problemHandlers";
import { registerRateLimit } from "./plugins/rateLimit";
import { registerRequestLog } from "./plugins/requestLog";
import { registerUpstreamDeadline } from "./plugins/upstreamDeadline";
import { registerAuthRoute } from "./routes/auth";
import { registerConfigRoutes } from "./routes/config";
import { registerDocumentRoutes } from "./routes/documents";
import { registerFilingRoutes } from "./routes/filings";
import { registerHealthRoute } from "./routes/health";
import { registerOpenApiRoute } from "./routes/openApiDocument";
import { registerRateRoutes } from "./routes/rates";
import { registerTrackingRoute } from "./routes/tracking";
import type { ServerOptions } from "./serverOptions";

const MAX_BODY_BYTES = 64 * 1024;

/** Responses that are the same for every client, served from memory and cacheable by a CDN. */
async function registerPublicRoutes(scope: FastifyInstance, options: ServerOptions): Promise<void> {
  // These requests are not logged one by one, so they need no logger of their own.
  scope.setChildLoggerFactory((logger) => logger);
  await scope.register(etag);
  registerConfigRoutes(scope, options);
  registerRateRoutes(scope, options);
  registerOpenApiRoute(scope);
}

/** The routes with personal data, and the health check, which no cache may answer either. */
async function registerUncachedRoutes(
  scope: FastifyInstance,
  options: ServerOptions,
): Promise<void> {
  await scope.register(helmet);
  scope.addHook(
    "onRequest",
    async (_request, reply) => void reply.header("cache-control", "no-store"),
  );
  registerRequestLog(scope);
  registerHealthRoute(scope);
  registerTrackingRoute(scope, options);
  registerFilingRoutes(scope, options);
  registerAuthRoute(scope, options);
  registerDocumentRoutes(scope, options);
}

/** Builds the API without listening. */
export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const server: FastifyInstance = Fastify({
    logger: { stream: options.logStream },
    // The default request log holds the URL, which contains the waybill, and the client address.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustedProxies.length > 0 && options.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: sendProblem,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);

  registerProblemHandlers(server);
  registerUpstreamDeadline(server, options.upstreamTimeoutMs);
  await registerRateLimit(server, options.rateLimitPerMinute);
  await registerOpenApi(server);
  await server.register(registerPublicRoutes, options);
  await server.register(registerUncachedRoutes, options);
  return server;
}
