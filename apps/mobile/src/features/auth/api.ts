import { portalSessionSchema, type Credentials } from "@tiba/core";
import type { AxiosRequestConfig } from "axios";
import type { z } from "zod";
import { sendRequest } from "../../services/http/httpClient";
import { hasErrorKind } from "../../services/http/requestError";
import {
  endPortalSession,
  startPortalSession,
  usePortalSession,
  type ActiveSession,
} from "./portalSession";

export async function signInToPortal(credentials: Credentials): Promise<void> {
  const { data, headers } = await sendRequest(portalSessionSchema, {
    method: "POST",
    url: "/auth/login",
    data: credentials,
  });
  const { expiresAt, ...session } = data;
  // The lifetime is measured on the server's clock, so a wrong device clock does not end the session.
  const serverTimeMs = Date.parse(String(headers.date)) || Date.now();
  await startPortalSession({
    ...session,
    expiresAtMs: Date.now() + Date.parse(expiresAt) - serverTimeMs,
  });
}

/** Sends a request with the token of `session`. A 401 ends that session, but never a later one. */
export async function sendPortalRequest<Body>(
  session: ActiveSession,
  schema: z.ZodType<Body>,
  config: AxiosRequestConfig,
): Promise<Body> {
  try {
    return (
      await sendRequest(schema, {
        ...config,
        headers: { Authorization: `Bearer ${session.accessToken}` },
      })
    ).data;
  } catch (error) {
    if (hasErrorKind(error, "unauthorized") && usePortalSession.getState().session === session)
      await endPortalSession("expired");
    throw error;
  }
}
