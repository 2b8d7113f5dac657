import {
  declarationContentSchema,
  DEFAULT_MAX_DEVICE_COUNT,
  filingIdSchema,
  filingResultSchema,
  findEffectiveRule,
  getJakartaDate,
  registrationContentSchema,
  type TravellerRule,
} from "@tiba/core";
import type { FastifyInstance } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import { problemResponse } from "../plugins/openApi";
import type { ServerOptions } from "../serverOptions";
import type { FilingClient, FilingPath } from "../upstreams/filings/filingClient";
import { requireUpstream } from "../upstreams/requireUpstream";

interface FilingResource {
  path: FilingPath;
  recordName: string;
  bodySchema: z.ZodType<{ id: string }>;
}

// The arrival window is left to the customs service, so that a late retry still gets its result.
function listFilingResources(travellerRules: TravellerRule[]): FilingResource[] {
  const declarationSchema = declarationContentSchema
    .extend({ id: filingIdSchema })
    .superRefine(({ devices }, context) => {
      const maxDeviceCount =
        findEffectiveRule(travellerRules, getJakartaDate())?.maxDeviceCount ??
        DEFAULT_MAX_DEVICE_COUNT;
      if (devices.length <= maxDeviceCount) return;
      context.addIssue({
        code: "custom",
        path: ["devices"],
        message: `Too many devices (maxDeviceCount=${maxDeviceCount})`,
      });
    });
  return [
    { path: "/declarations", recordName: "a declaration", bodySchema: declarationSchema },
    {
      path: "/imei",
      recordName: "an IMEI registration",
      bodySchema: registrationContentSchema.safeExtend({ id: filingIdSchema }),
    },
  ];
}

export function registerFilingRoutes(
  server: FastifyInstance,
  { upstreams, remoteConfig }: ServerOptions,
): void {
  const typedServer = server.withTypeProvider<ZodTypeProvider>();
  const response = { 200: filingResultSchema, default: problemResponse };
  const getClient = (): FilingClient => requireUpstream(upstreams.filings, "DECLARATIONS_URL");

  for (const { path, recordName, bodySchema } of listFilingResources(remoteConfig.travellerRules)) {
    typedServer.post(
      path,
      { schema: { summary: `Submit ${recordName}; idempotent by id`, body: bodySchema, response } },
      (request) =>
        server.runWithDeadline((signal) => getClient().submitRecord(path, request.body, signal)),
    );
    typedServer.get(
      `${path}/:id`,
      {
        schema: {
          summary: `State of ${recordName}`,
          params: z.object({ id: filingIdSchema }),
          response,
        },
      },
      (request) =>
        server.runWithDeadline((signal) =>
          getClient().fetchResult(path, request.params.id, signal),
        ),
    );
  }
}
