import cors from "@fastify/cors";
import { buildServer } from "@tiba/server/buildServer";
import { parseEnvironment } from "@tiba/server/environment";
import { loadRemoteConfig } from "@tiba/server/remoteConfig";
import type { ServerOptions } from "@tiba/server/serverOptions";
import { createUpstreamClients } from "@tiba/server/upstreams/upstreamClients";
import type { FastifyInstance } from "fastify";
import { EXAMPLE_TARIFF_RULE } from "./exampleTariff";
import { startMockServices } from "./mocks/startMockServices";

/**
 * Starts the stand-ins and builds the production API with its real clients pointed at them.
 * Closing the returned server also stops the stand-ins.
 */
export async function buildDevServer({
  documentCount,
  ...overrides
}: Partial<ServerOptions> & { documentCount?: number } = {}): Promise<FastifyInstance> {
  const mockServices = await startMockServices(documentCount);
  const environment = parseEnvironment({ TRUST_PROXY: "false", ...mockServices.environment });
  const remoteConfig = await loadRemoteConfig(environment.CONFIG_DIRECTORY);

  const server = await buildServer({
    upstreams: createUpstreamClients(environment),
    remoteConfig: {
      ...remoteConfig,
      tariffRules: [...remoteConfig.tariffRules, EXAMPLE_TARIFF_RULE],
    },
    trustedProxies: environment.TRUST_PROXY,
    rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
    ...overrides,
  });
  // Only the browser preview needs CORS. The app reads `Date` to compute a session's lifetime.
  await server.register(cors, { exposedHeaders: ["date"] });
  server.addHook("preClose", mockServices.close);
  return server;
}
