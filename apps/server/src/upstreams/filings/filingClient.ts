import { filingResultSchema, type FilingResult } from "@tiba/core";
import { z } from "zod";
import type { Environment } from "../../environment";
import { ProblemError } from "../../problemError";
import {
  joinUrl,
  matchJsonBody,
  parseJsonBody,
  sendUpstreamRequest,
  wireMessageSchema,
  type UpstreamResponse,
} from "../upstreamHttp";

const SERVICE_NAME = "declarations";

/** An accepted record without a reference has no QR code, so that reply counts as malformed. */
const wireResultSchema = filingResultSchema
  .extend({
    reference: z
      .string()
      .max(200)
      .nullish()
      .transform((reference) => reference || null),
  })
  .refine(({ state, reference }) => state !== "accepted" || reference !== null);

/** A 400 with only a message can come from a gateway, so it is not an explicit refusal. */
function findRefusal(response: UpstreamResponse): FilingResult | undefined {
  if (response.statusCode !== 400 && response.statusCode !== 422) return undefined;
  const result = matchJsonBody(response, wireResultSchema);
  if (result?.state === "rejected") return result;
  const rejectReason =
    response.statusCode === 422 && matchJsonBody(response, wireMessageSchema)?.message;
  return rejectReason ? { state: "rejected", reference: null, rejectReason } : undefined;
}

export type FilingPath = "/declarations" | "/imei";

export interface FilingClient {
  submitRecord: (
    path: FilingPath,
    record: { id: string },
    signal: AbortSignal,
  ) => Promise<FilingResult>;
  fetchResult: (path: FilingPath, id: string, signal: AbortSignal) => Promise<FilingResult>;
}

export function createFilingClient({
  DECLARATIONS_URL,
  DECLARATIONS_API_KEY,
}: Environment): FilingClient | undefined {
  if (!DECLARATIONS_URL) return undefined;
  const headers = { "beacukai-api-key": DECLARATIONS_API_KEY };

  return {
    async submitRecord(path, record, signal) {
      const response = await sendUpstreamRequest({
        serviceName: SERVICE_NAME,
        method: "POST",
        url: joinUrl(DECLARATIONS_URL, path),
        headers: { ...headers, "content-type": "application/json", "idempotency-key": record.id },
        body: JSON.stringify(record),
        signal,
      });
      if (response.statusCode === 409) {
        throw new ProblemError(
          "submission-in-progress",
          "An earlier request with this id is in progress",
        );
      }
      return findRefusal(response) ?? parseJsonBody(response, wireResultSchema);
    },

    async fetchResult(path, id, signal) {
      const url = joinUrl(DECLARATIONS_URL, `${path}/${encodeURIComponent(id)}`);
      const response = await sendUpstreamRequest({
        serviceName: SERVICE_NAME,
        url,
        headers,
        signal,
      });
      // The app takes this as proof that nothing was filed, so only a JSON reply counts.
      if (response.statusCode === 404 && matchJsonBody(response, z.object({}))) {
        throw new ProblemError(
          "record-not-found",
          "The customs service has no record with this id",
        );
      }
      return parseJsonBody(response, wireResultSchema);
    },
  };
}
