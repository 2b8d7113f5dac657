import { STATUS_CODES } from "node:http";
import { PROBLEM_STATUS_BY_TYPE, type Problem, type ProblemType } from "@tiba/core";
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { ProblemError } from "../problemError";

function getProblemType(error: FastifyError | ProblemError): ProblemType {
  if (error instanceof ProblemError) return error.type;
  if (error.statusCode === 413) return "payload-too-large";
  if (error.statusCode === 429) return "rate-limited";
  return error.statusCode && error.statusCode < 500 ? "invalid-request" : "internal-error";
}

/** Returns the stack without the message, which can quote request data. */
function getStackFrames(error: Error): string[] {
  return (error.stack ?? "").split("\n").filter((line) => line.startsWith("    at "));
}

/** Answers `error` as an RFC 9457 problem document. */
export function sendProblem(
  error: FastifyError | ProblemError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const type = getProblemType(error);
  const status = PROBLEM_STATUS_BY_TYPE[type];
  if (type === "internal-error") {
    request.log.error({ errorName: error.name, stack: getStackFrames(error) }, "Unhandled error");
  } else if (type === "upstream-failure" || type === "upstream-timeout") {
    request.log.warn({ type }, error.message);
  }

  const problem: Problem = {
    type,
    title: STATUS_CODES[status] ?? type,
    status,
    detail: type === "internal-error" ? `Unhandled error (requestId=${request.id})` : error.message,
  };
  reply
    .code(status)
    .header("cache-control", "no-store")
    .type("application/problem+json")
    .send(JSON.stringify(problem));
}

export function registerProblemHandlers(server: FastifyInstance): void {
  server.setErrorHandler(sendProblem);
  server.setNotFoundHandler((request) => {
    throw new ProblemError("route-not-found", `No route matches (method=${request.method})`);
  });
}
