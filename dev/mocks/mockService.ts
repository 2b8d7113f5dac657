import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";

/** The API key that every stand-in expects in the `beacukai-api-key` header. */
export const MOCK_API_KEY = "development-api-key";

/** A stand-in government service that is not listening yet. */
export interface MockService {
  server: FastifyInstance;
  /** Returns the API's environment variables for a stand-in that listens at `origin`. */
  getEnvironment: (origin: string) => Record<string, string>;
}

/** An `onRequest` hook that rejects a wrong API key as the customs gateway does. */
export async function requireApiKey(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  if (request.headers["beacukai-api-key"] === MOCK_API_KEY) return;
  await reply.code(401).send({ Exception: " Unauthorized application request" });
}
