import { documentFilterSchema, documentListSchema, documentSubmissionSchema } from "@tiba/core";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import { problemResponse } from "../plugins/openApi";
import { ProblemError } from "../problemError";
import type { ServerOptions } from "../serverOptions";
import type { PortalClient } from "../upstreams/portal/portalClient";
import { requireUpstream } from "../upstreams/requireUpstream";

const BEARER_PATTERN = /^Bearer ([\w.~+/-]+=*)$/i;

function readAccessToken(request: FastifyRequest): string {
  const accessToken = BEARER_PATTERN.exec(request.headers.authorization ?? "")?.[1];
  if (!accessToken)
    throw new ProblemError("unauthorized", "The Authorization header has no Bearer token");
  return accessToken;
}

/** Makes `?type=&from=&to=` mean no filter. */
async function dropEmptyParameters(request: FastifyRequest): Promise<void> {
  request.query = Object.fromEntries(
    Object.entries(request.query ?? {}).filter(([, value]) => value !== ""),
  );
}

export function registerDocumentRoutes(
  server: FastifyInstance,
  { upstreams }: ServerOptions,
): void {
  const typedServer = server.withTypeProvider<ZodTypeProvider>();
  const security = [{ portalToken: [] }];
  const getClient = (): PortalClient => requireUpstream(upstreams.portal, "PORTAL_URL");

  typedServer.get(
    "/documents",
    {
      preValidation: dropEmptyParameters,
      schema: {
        summary: "The account's submissions, newest first",
        security,
        querystring: documentFilterSchema,
        response: { 200: documentListSchema, default: problemResponse },
      },
    },
    (request) =>
      server.runWithDeadline((signal) =>
        getClient().listDocuments(readAccessToken(request), request.query, signal),
      ),
  );

  typedServer.get(
    "/documents/:number",
    {
      schema: {
        summary: "One submission with its full history",
        security,
        params: z.object({ number: z.string().min(1).max(64) }),
        response: { 200: documentSubmissionSchema, default: problemResponse },
      },
    },
    (request) =>
      server.runWithDeadline((signal) =>
        getClient().fetchDocument(readAccessToken(request), request.params.number, signal),
      ),
  );
}
