import closeWithGrace from "close-with-grace";
import { buildServer } from "./buildServer";
import { parseEnvironment } from "./environment";
import { DEFAULT_UPSTREAM_TIMEOUT_MS } from "./plugins/upstreamDeadline";
import { loadRemoteConfig } from "./remoteConfig";
import { createUpstreamClients } from "./upstreams/upstreamClients";

/** Long enough for a request in flight to reach its upstream deadline and be answered. */
const SHUTDOWN_TIMEOUT_MS = DEFAULT_UPSTREAM_TIMEOUT_MS + 3000;

const environment = parseEnvironment(process.env);
const server = await buildServer({
  upstreams: createUpstreamClients(environment),
  remoteConfig: await loadRemoteConfig(environment.CONFIG_DIRECTORY),
  trustedProxies: environment.TRUST_PROXY,
  rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
});

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
  if (err) server.log.fatal({ err }, "Uncaught error");
  // A connection that is busy now would otherwise stay open after its response and delay the exit.
  server.server.keepAliveTimeout = 1;
  await server.close();
});

await server.listen({ port: environment.PORT, host: environment.HOST });
