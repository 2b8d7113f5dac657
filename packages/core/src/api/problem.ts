import { z } from "zod";

/** HTTP status of each RFC 9457 problem type that the API sends. */
export const PROBLEM_STATUS_BY_TYPE = {
  "invalid-request": 400,
  "invalid-credentials": 401,
  unauthorized: 401,
  "route-not-found": 404,
  "shipment-not-found": 404,
  "record-not-found": 404,
  "submission-in-progress": 409,
  "payload-too-large": 413,
  "upstream-refusal": 422,
  "rate-limited": 429,
  "upstream-rate-limited": 429,
  "internal-error": 500,
  "upstream-failure": 502,
  "service-not-configured": 503,
  "upstream-timeout": 504,
} as const;

export type ProblemType = keyof typeof PROBLEM_STATUS_BY_TYPE;

export const problemSchema = z.object({
  type: z.enum(Object.keys(PROBLEM_STATUS_BY_TYPE) as ProblemType[]),
  title: z.string(),
  status: z.number(),
  /** For `upstream-refusal` and `invalid-credentials`, the government service's own message. */
  detail: z.string(),
});

export type Problem = z.infer<typeof problemSchema>;

export const healthSchema = z.object({ status: z.literal("ok") });
