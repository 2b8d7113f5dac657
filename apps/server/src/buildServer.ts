import helmet from "@fastify/helmet";
import Fastify, { LogController, type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { registerCacheHeaders } from "./plugins/cacheHeaders";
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
import { registerRateRoutes } from "./routes/rates";
import { registerTrackingRoute } from "./routes/tracking";
import type { ServerOptions } from "./serverOptions";

const MAX_BODY_BYTES = 64 * 1024;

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

  registerRequestLog(server);
  registerProblemHandlers(server);
  registerUpstreamDeadline(server, options.upstreamTimeoutMs);
  await server.register(helmet);
  await registerCacheHeaders(server);
  await registerRateLimit(server, options.rateLimitPerMinute);
  await registerOpenApi(server);

  registerHealthRoute(server);
  registerConfigRoutes(server, options);
  registerRateRoutes(server, options);
  registerTrackingRoute(server, options);
  registerFilingRoutes(server, options);
  registerAuthRoute(server, options);
  registerDocumentRoutes(server, options);
  return server;
}
