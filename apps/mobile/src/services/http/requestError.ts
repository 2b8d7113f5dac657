import { problemSchema, type ProblemType } from "@tiba/core";
import { AxiosError, isAxiosError } from "axios";

/**
 * The API's problem type, or a failure before any answer from the API. `unreachable` includes
 * responses from something else, such as a proxy's 404 or a Wi-Fi login page.
 */
export type RequestErrorKind = ProblemType | "offline" | "timeout" | "unreachable";

export class RequestError extends Error {
  constructor(
    readonly kind: RequestErrorKind,
    /** The `detail` of the problem document. */
    readonly detail?: string,
  ) {
    super(`API request failed (kind=${kind})`);
  }
}

export function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;
  if (!isAxiosError(error)) return new RequestError("internal-error");
  if (error.code === AxiosError.ETIMEDOUT) return new RequestError("timeout");

  const problem = problemSchema.safeParse(error.response?.data);
  if (problem.success) return new RequestError(problem.data.type, problem.data.detail);
  return new RequestError(error.response?.status === 429 ? "upstream-rate-limited" : "unreachable");
}

export function hasErrorKind(error: unknown, ...kinds: RequestErrorKind[]): boolean {
  return error instanceof RequestError && kinds.includes(error.kind);
}
