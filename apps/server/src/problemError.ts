import type { ProblemType } from "@tiba/core";

/** An error that the API answers as a problem document of `type`, with `detail` as its message. */
export class ProblemError extends Error {
  constructor(
    readonly type: ProblemType,
    detail: string,
  ) {
    super(detail);
  }
}
