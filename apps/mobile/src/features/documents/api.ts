import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import {
  documentListSchema,
  documentSubmissionSchema,
  type DocumentFilter,
  type DocumentSubmission,
} from "@tiba/core";
import { queryClient } from "../../services/queryClient";
import { PORTAL_QUERY_KEY, sendPortalRequest, type ActiveSession } from "../auth";

const LIST_STALE_TIME_MS = 60_000;

function getListKey({ userId }: ActiveSession): string[] {
  return [...PORTAL_QUERY_KEY, userId, "list"];
}

export function useDocumentList(
  session: ActiveSession,
  filter: DocumentFilter,
): UseQueryResult<DocumentSubmission[]> {
  return useQuery({
    queryKey: [...getListKey(session), filter],
    staleTime: LIST_STALE_TIME_MS,
    queryFn: ({ signal }) =>
      sendPortalRequest(session, documentListSchema, { url: "/documents", params: filter, signal }),
  });
}

/** Returns the document as a cached list holds it, with the time of that list. */
function findListedDocument(
  session: ActiveSession,
  number: string,
): { document: DocumentSubmission; updatedAtMs: number } | undefined {
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: getListKey(session), type: "active" })) {
    const document = queryClient
      .getQueryData<DocumentSubmission[]>(queryKey)
      ?.find((listedDocument) => listedDocument.number === number);
    if (document) return { document, updatedAtMs: state.dataUpdatedAt };
  }
  return undefined;
}

/** Starts from the list's copy, so that the detail opens at once and during an outage. */
export function useDocument(
  session: ActiveSession,
  number: string,
): UseQueryResult<DocumentSubmission> {
  return useQuery({
    queryKey: [...PORTAL_QUERY_KEY, session.userId, "detail", number],
    initialData: () => findListedDocument(session, number)?.document,
    initialDataUpdatedAt: () => findListedDocument(session, number)?.updatedAtMs,
    queryFn: ({ signal }) =>
      sendPortalRequest(session, documentSubmissionSchema, {
        url: `/documents/${encodeURIComponent(number)}`,
        signal,
      }),
  });
}
