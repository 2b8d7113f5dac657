import { hash } from "node:crypto";
import { credentialsSchema, portalSessionSchema, type Credentials } from "@tiba/core";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { problemResponse } from "../plugins/openApi";
import { ProblemError } from "../problemError";
import type { ServerOptions } from "../serverOptions";
import { requireUpstream } from "../upstreams/requireUpstream";

const SIGN_IN_ATTEMPTS_PER_MINUTE = 10;

/** Includes the username, so that users behind one carrier address do not share a counter. */
function getAttemptKey(request: FastifyRequest): string {
  const { username } = request.body as Credentials;
  return `${request.ip}:${hash("sha256", username.toLowerCase())}`;
}

export function registerAuthRoute(server: FastifyInstance, { upstreams }: ServerOptions): void {
  const countAttempt = server.createRateLimit({
    max: SIGN_IN_ATTEMPTS_PER_MINUTE,
    keyGenerator: getAttemptKey,
  });

  server.withTypeProvider<ZodTypeProvider>().post(
    "/auth/login",
    {
      schema: {
        summary: "Sign in to the service user portal",
        body: credentialsSchema,
        response: { 200: portalSessionSchema, default: problemResponse },
      },
    },
    async (request, reply) => {
      const attempts = await countAttempt(request);
      if (!attempts.isAllowed && attempts.isExceeded) {
        reply.header("retry-after", attempts.ttlInSeconds);
        throw new ProblemError(
          "rate-limited",
          `Too many sign-in attempts (maxPerMinute=${attempts.max})`,
        );
      }
      const portalClient = requireUpstream(upstreams.portal, "PORTAL_URL");
      return server.runWithDeadline((signal) => portalClient.createSession(request.body, signal));
    },
  );
}
