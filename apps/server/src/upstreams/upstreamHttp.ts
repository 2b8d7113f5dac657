import { Agent, request } from "undici";
import { z } from "zod";
import { ProblemError } from "../problemError";

const MAX_RESPONSE_BYTES = 16 * 1024 * 1024;

// The agent follows no redirects, so an API key never reaches another host.
const dispatcher = new Agent({ maxResponseSize: MAX_RESPONSE_BYTES });

/** The body in which the services explain a refusal. */
export const wireMessageSchema = z.object({ message: z.string().trim().min(1).max(500) });

interface UpstreamRequest {
  /** Names the upstream in errors and logs, which never hold the URL or a body. */
  serviceName: string;
  url: URL;
  signal: AbortSignal;
  method?: "GET" | "POST";
  headers?: Record<string, string | undefined>;
  body?: string;
}

export interface UpstreamResponse {
  serviceName: string;
  statusCode: number;
  text: string;
}

/** An upstream response that does not have the expected format. `detail` is logged. */
export class UpstreamFormatError extends ProblemError {
  constructor(detail: string) {
    super("upstream-failure", detail);
  }
}

/** Appends `path` to `baseUrl`, keeping any path that `baseUrl` has. */
export function joinUrl(baseUrl: string, path: string): URL {
  return new URL(baseUrl.replace(/\/$/, "") + path);
}

/** Resolves with any complete HTTP response; throws a `ProblemError` on a transport failure. */
export async function sendUpstreamRequest({
  serviceName,
  url,
  ...options
}: UpstreamRequest): Promise<UpstreamResponse> {
  try {
    const response = await request(url, { ...options, dispatcher });
    return { serviceName, statusCode: response.statusCode, text: await response.body.text() };
  } catch (error) {
    if (options.signal.aborted) {
      throw new ProblemError("upstream-timeout", `Upstream timed out (service=${serviceName})`);
    }
    const { code } = error as NodeJS.ErrnoException;
    throw new ProblemError(
      "upstream-failure",
      `Upstream request failed (service=${serviceName}, code=${code})`,
    );
  }
}

/** Throws a `ProblemError` unless `statusCode` is 2xx. */
export function assertSuccessStatus({ serviceName, statusCode }: UpstreamResponse): void {
  if (statusCode >= 200 && statusCode < 300) return;
  throw new ProblemError(
    statusCode === 429 ? "upstream-rate-limited" : "upstream-failure",
    `Upstream returned an error status (service=${serviceName}, statusCode=${statusCode})`,
  );
}

/** Returns the body as `schema` parses it, or undefined when it is not JSON of that shape. */
export function matchJsonBody<Body>(
  { text }: UpstreamResponse,
  schema: z.ZodType<Body>,
): Body | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Returns the body of a 2xx response as `schema` parses it; otherwise throws a `ProblemError`. */
export function parseJsonBody<Body>(response: UpstreamResponse, schema: z.ZodType<Body>): Body {
  assertSuccessStatus(response);
  const body = matchJsonBody(response, schema);
  if (body === undefined) {
    throw new UpstreamFormatError(
      `Upstream body does not match its schema (service=${response.serviceName}, length=${response.text.length})`,
    );
  }
  return body;
}
