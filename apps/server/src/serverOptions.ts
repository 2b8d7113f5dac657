import type { RemoteConfig } from "./remoteConfig";
import type { UpstreamClients } from "./upstreams/upstreamClients";

export interface ServerOptions {
  upstreams: UpstreamClients;
  remoteConfig: RemoteConfig;
  /** Addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  /** Requests allowed per client address and route. */
  rateLimitPerMinute: number;
  /** Deadline that all upstream calls of one request share. Default: 12 s. */
  upstreamTimeoutMs?: number;
  /** Destination of the JSON log lines. Default: standard output. */
  logStream?: { write: (line: string) => void };
}
