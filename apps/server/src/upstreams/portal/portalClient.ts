import type { Credentials, DocumentFilter, DocumentSubmission, PortalSession } from "@tiba/core";
import type { Environment } from "../../environment";
import { fetchPortalDocument, listPortalDocuments } from "./portalDocuments";
import { createPortalSession } from "./portalSignIn";

/** A CEISA 4.0 client. It passes the portal's token through and keeps no session. */
export interface PortalClient {
  createSession: (credentials: Credentials, signal: AbortSignal) => Promise<PortalSession>;
  listDocuments: (
    accessToken: string,
    filter: DocumentFilter,
    signal: AbortSignal,
  ) => Promise<DocumentSubmission[]>;
  fetchDocument: (
    accessToken: string,
    number: string,
    signal: AbortSignal,
  ) => Promise<DocumentSubmission>;
}

export function createPortalClient(environment: Environment): PortalClient | undefined {
  const { PORTAL_URL } = environment;
  if (!PORTAL_URL) return undefined;
  const settings = { ...environment, PORTAL_URL };
  return {
    createSession: (credentials, signal) => createPortalSession({ settings, signal }, credentials),
    listDocuments: (accessToken, filter, signal) =>
      listPortalDocuments({ settings, signal, accessToken }, filter),
    fetchDocument: (accessToken, number, signal) =>
      fetchPortalDocument({ settings, signal, accessToken }, number),
  };
}
