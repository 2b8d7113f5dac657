import type { z } from "zod";
import type { Environment } from "../../environment";
import { ProblemError } from "../../problemError";
import { requireUpstream } from "../requireUpstream";
import { parseJsonBody, sendUpstreamRequest, type UpstreamResponse } from "../upstreamHttp";
import { wireUserSchema, type WireUser } from "./wireSchema";

const API_KEY_REJECTION_TEXT = "Unauthorized application request";

export type PortalSettings = Environment & { PORTAL_URL: string };

/** What every portal call of one API request shares. */
export interface PortalContext {
  settings: PortalSettings;
  signal: AbortSignal;
  accessToken?: string;
}

/** Sends a GET, or a POST of `body`. A rejected API key is a configuration error, never a 401. */
export async function sendPortalRequest(
  { settings, signal, accessToken }: PortalContext,
  url: URL,
  body?: object,
): Promise<UpstreamResponse> {
  const response = await sendUpstreamRequest({
    serviceName: "portal",
    url,
    signal,
    method: body ? "POST" : "GET",
    body: body && JSON.stringify(body),
    headers: {
      "beacukai-api-key": settings.PORTAL_API_KEY,
      authorization: accessToken && `Bearer ${accessToken}`,
      "content-type": body && "application/json",
    },
  });
  if (response.statusCode === 401 && response.text.includes(API_KEY_REJECTION_TEXT)) {
    throw new ProblemError("upstream-failure", "The portal rejected PORTAL_API_KEY");
  }
  return response;
}

export async function fetchPortalJson<Body>(
  context: PortalContext,
  url: URL,
  schema: z.ZodType<Body>,
): Promise<Body> {
  const response = await sendPortalRequest(context, url);
  if (response.statusCode === 401)
    throw new ProblemError("unauthorized", "The portal rejected the access token");
  return parseJsonBody(response, schema);
}

export async function fetchPortalUser(context: PortalContext): Promise<WireUser> {
  const url = new URL(
    requireUpstream(context.settings.PORTAL_USER_INFO_URL, "PORTAL_USER_INFO_URL"),
  );
  return (await fetchPortalJson(context, url, wireUserSchema)).item;
}
