import Fastify from "fastify";
import { onTestFinished } from "vitest";
import { buildServer } from "../buildServer";
import { parseEnvironment } from "../environment";
import { loadRemoteConfig } from "../remoteConfig";
import { createUpstreamClients } from "../upstreams/upstreamClients";

/** Builds the API from environment `variables`. Its log lines are collected in `logLines`. */
export async function buildTestServer(variables = {}, overrides = {}) {
  const environment = parseEnvironment({ TRUST_PROXY: "false", ...variables });
  const logLines = [];
  const server = await buildServer({
    upstreams: createUpstreamClients(environment),
    remoteConfig: await loadRemoteConfig(environment.CONFIG_DIRECTORY),
    trustedProxies: environment.TRUST_PROXY,
    rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
    logStream: { write: (line) => logLines.push(line) },
    ...overrides,
  });
  onTestFinished(() => server.close());
  return { server, logLines };
}

/** Starts one stand-in for the current test and returns the variables that point the API at it. */
export async function startMockService({ server, getEnvironment }) {
  const origin = await server.listen({ host: "127.0.0.1", port: 0 });
  onTestFinished(() => server.close());
  return getEnvironment(origin);
}

/** Starts an upstream that answers every request with `handler`, and returns its origin. */
export function startFakeUpstream(handler) {
  const server = Fastify({ forceCloseConnections: true }).all("/*", handler);
  return startMockService({ server, getEnvironment: (origin) => origin });
}
