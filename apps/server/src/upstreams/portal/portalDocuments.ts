import {
  normalizeDocumentNumber,
  toJakartaTime,
  type DocumentFilter,
  type DocumentSubmission,
} from "@tiba/core";
import pLimit from "p-limit";
import { ProblemError } from "../../problemError";
import { joinUrl, UpstreamFormatError } from "../upstreamHttp";
import { mapExciseRow, mapStatusList, mergeManifestHistory } from "./mapDocuments";
import { fetchPortalJson, fetchPortalUser, type PortalContext } from "./portalGateway";
import {
  wireExcisePageSchema,
  wireManifestHistorySchema,
  wireStatusListSchema,
  type WireExciseRow,
} from "./wireSchema";

const MANIFEST_HISTORY_PATH = "/openapi/manifes/v1/history";
const EXCISE_LIST_PATH = "/cukaihosttohost-service/portal/ck5/browse-data-portal";
const MAX_EXCISE_PAGE_COUNT = 500;
const EXCISE_PAGE_CONCURRENCY = 5;

/** The portal sends failures as HTTP 200. "No data" is an empty list; any other is a refusal. */
function throwIfRefusal(message: string | null | undefined): void {
  if (message && !/tidak ditemukan/i.test(message))
    throw new ProblemError("upstream-refusal", message);
}

/** The tax number comes from the token, so a token reads only its own company's documents. */
async function fetchCustomsDocuments(context: PortalContext): Promise<DocumentSubmission[]> {
  const { identitas } = await fetchPortalUser(context);
  const url = joinUrl(context.settings.PORTAL_URL, `${context.settings.PORTAL_API_PATH}/status`);
  url.searchParams.set("idPerusahaan", identitas.replace(/^0(\d{15})$/, "$1"));
  const statusList = await fetchPortalJson(context, url, wireStatusListSchema);
  if (statusList.status === "Failed") throwIfRefusal(statusList.message);
  return mapStatusList(statusList);
}

async function fetchExcisePage(
  context: PortalContext,
  pageNumber: number,
): Promise<{ totalPages: number; listData: WireExciseRow[] }> {
  const url = joinUrl(context.settings.PORTAL_URL, `${EXCISE_LIST_PATH}?page=${pageNumber}`);
  const { data, message } = await fetchPortalJson(context, url, wireExcisePageSchema);
  if (!data) throwIfRefusal(message);
  return data ?? { totalPages: 0, listData: [] };
}

async function fetchExciseDocuments(context: PortalContext): Promise<DocumentSubmission[]> {
  const firstPage = await fetchExcisePage(context, 1);
  if (firstPage.totalPages > MAX_EXCISE_PAGE_COUNT) {
    throw new UpstreamFormatError(
      `Excise list has too many pages (totalPages=${firstPage.totalPages})`,
    );
  }
  const pageNumbers = Array.from({ length: firstPage.totalPages - 1 }, (_, index) => index + 2);
  const otherPages = await pLimit(EXCISE_PAGE_CONCURRENCY).map(pageNumbers, (pageNumber) =>
    fetchExcisePage(context, pageNumber),
  );
  // A submission that arrives between two page requests shifts a row onto both pages.
  const rowsByNumber = new Map(
    [firstPage, ...otherPages].flatMap((page) => page.listData).map((row) => [row.nomorAju, row]),
  );
  return [...rowsByNumber.values()].map(mapExciseRow);
}

/** Returns the documents that match, newest first. The portal itself cannot filter. */
export async function listPortalDocuments(
  context: PortalContext,
  { type, from, to }: DocumentFilter,
): Promise<DocumentSubmission[]> {
  const documentLists = await Promise.all([
    type === "excise" ? [] : fetchCustomsDocuments(context),
    type === "excise" || !type ? fetchExciseDocuments(context) : [],
  ]);
  const startMs = from ? toJakartaTime(from).toMillis() : -Infinity;
  const endMs = to ? toJakartaTime(to).endOf("day").toMillis() : Infinity;
  return documentLists
    .flat()
    .filter((document) => !type || document.type === type)
    .filter(
      ({ submittedAt }) => startMs <= Date.parse(submittedAt) && Date.parse(submittedAt) <= endMs,
    )
    .sort((first, second) => Date.parse(second.submittedAt) - Date.parse(first.submittedAt));
}

export async function fetchPortalDocument(
  context: PortalContext,
  number: string,
): Promise<DocumentSubmission> {
  const normalizedNumber = normalizeDocumentNumber(number);
  const isRequested = (document: DocumentSubmission): boolean =>
    normalizeDocumentNumber(document.number) === normalizedNumber;
  const document =
    (await fetchCustomsDocuments(context)).find(isRequested) ??
    (await fetchExciseDocuments(context)).find(isRequested);
  if (!document)
    throw new ProblemError("record-not-found", "The account has no document with this number");
  if (document.type !== "manifest") return document;

  const url = joinUrl(
    context.settings.PORTAL_URL,
    `${MANIFEST_HISTORY_PATH}/${encodeURIComponent(document.number)}`,
  );
  return mergeManifestHistory(
    document,
    await fetchPortalJson(context, url, wireManifestHistorySchema),
  );
}
