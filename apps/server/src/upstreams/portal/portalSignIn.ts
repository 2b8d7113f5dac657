import type { Credentials, PortalSession } from "@tiba/core";
import { ProblemError } from "../../problemError";
import {
  joinUrl,
  matchJsonBody,
  parseJsonBody,
  wireMessageSchema,
  type UpstreamResponse,
} from "../upstreamHttp";
import { fetchPortalUser, sendPortalRequest, type PortalContext } from "./portalGateway";
import { wireFailureSchema, wireLoginSchema } from "./wireSchema";

const INVALID_CREDENTIALS_TEXT = "Invalid user credentials";
const REFUSAL_STATUS_CODES = [400, 401, 403];

/** The HTTP status of a refusal is undocumented, so the body decides. */
function findRefusalMessage(response: UpstreamResponse): string | undefined {
  if (response.text.includes(INVALID_CREDENTIALS_TEXT)) return INVALID_CREDENTIALS_TEXT;
  if (response.statusCode === 200) return matchJsonBody(response, wireFailureSchema)?.message;
  if (!REFUSAL_STATUS_CODES.includes(response.statusCode)) return undefined;
  return matchJsonBody(response, wireMessageSchema)?.message;
}

export async function createPortalSession(
  context: PortalContext,
  credentials: Credentials,
): Promise<PortalSession> {
  const { PORTAL_URL, PORTAL_AUTH_PATH } = context.settings;
  const requestTimeMs = Date.now();
  const response = await sendPortalRequest(
    context,
    joinUrl(PORTAL_URL, `${PORTAL_AUTH_PATH}/user/login`),
    credentials,
  );
  const refusalMessage = findRefusalMessage(response);
  if (refusalMessage) throw new ProblemError("invalid-credentials", refusalMessage);

  const { item: token } = parseJsonBody(response, wireLoginSchema);
  const user = await fetchPortalUser({ ...context, accessToken: token.access_token });
  return {
    userId: user.idUser,
    displayName: user.nama,
    accessToken: token.access_token,
    expiresAt: new Date(requestTimeMs + token.expires_in * 1000).toISOString(),
  };
}
