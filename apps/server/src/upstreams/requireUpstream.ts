import type { Environment } from "../environment";
import { ProblemError } from "../problemError";

/** Returns `client`, or throws `service-not-configured` naming the unset `variableName`. */
export function requireUpstream<Client>(
  client: Client | undefined,
  variableName: keyof Environment,
): Client {
  if (!client) throw new ProblemError("service-not-configured", `${variableName} is not set`);
  return client;
}
