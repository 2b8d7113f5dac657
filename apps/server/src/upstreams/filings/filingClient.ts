import { filingResultSchema, type FilingResult } from "@tiba/core";
import { z } from "zod";
import type { Environment } from "../../environment";
import { ProblemError } from "../../problemError";
import {
  isNotFoundResponse,
  joinUrl,
  matchJsonBody,
  parseJsonBody,
  sendUpstreamRequest,
} from "../upstreamHttp";

const SERVICE_NAME = "declarations";

/** An accepted record without a reference has no QR code, so that reply counts as malformed. */
const wireResultSchema = filingResultSchema.refine(
  ({ state, reference }) => state !== "accepted" || reference !== null,
);

const wireRefusalSchema = z.union([
  z.object({ rejectReason: z.string() }).transform((body) => body.rejectReason),
  z.object({ message: z.string() }).transform((body) => body.message),
]);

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
      const rejectReason =
        response.statusCode === 422 && matchJsonBody(response, wireRefusalSchema);
      if (rejectReason) return { state: "rejected", reference: null, rejectReason };
      return parseJsonBody(response, wireResultSchema);
    },

    async fetchResult(path, id, signal) {
      const url = joinUrl(DECLARATIONS_URL, `${path}/${encodeURIComponent(id)}`);
      const response = await sendUpstreamRequest({
        serviceName: SERVICE_NAME,
        url,
        headers,
        signal,
      });
      if (isNotFoundResponse(response)) {
        throw new ProblemError(
          "record-not-found",
          "The customs service has no record with this id",
        );
      }
      return parseJsonBody(response, wireResultSchema);
    },
  };
}
