import {
  DOCUMENT_TYPES,
  type DocumentHistoryEntry,
  type DocumentSubmission,
  type DocumentType,
} from "@tiba/core";
import type { WireExciseRow, WireManifestHistory, WireStatusList } from "./wireSchema";

const DOCUMENT_CODES_BY_TYPE: Partial<Record<DocumentType, string[]>> = {
  import: ["20", "21"],
  export: ["30", "302"],
  manifest: ["10", "11", "65"],
  bondedZone: ["16", "23", "25", "27", "28", "33", "40", "41", "261", "262", "331"],
};
/** Document codes that are not the digits of a "BC" form. */
const CODES_WITHOUT_FORM_NAME = ["65", "302"];

type DocumentIdentity = Pick<DocumentSubmission, "number" | "type" | "formName">;

function findDocumentType(isMatch: (documentCode: string) => boolean): DocumentType | undefined {
  return DOCUMENT_TYPES.find((type) => DOCUMENT_CODES_BY_TYPE[type]?.some(isMatch));
}

/** A document whose code fits no type is listed under import rather than dropped. */
function identifyDocument(
  number: string,
  documentCode: string | null | undefined,
): DocumentIdentity {
  if (!documentCode) {
    // The number holds only two digits of the code: enough for the type, but not for the form.
    const codePrefix = number.slice(4, 6);
    return { number, type: findDocumentType((code) => code.startsWith(codePrefix)) ?? "import" };
  }
  const type = findDocumentType((code) => code === documentCode);
  const hasFormName = type && !CODES_WITHOUT_FORM_NAME.includes(documentCode);
  return {
    number,
    type: type ?? "import",
    formName: hasFormName ? `BC ${[...documentCode].join(".")}` : undefined,
  };
}

function buildDocument(
  identity: DocumentIdentity,
  entries: DocumentHistoryEntry[],
): DocumentSubmission {
  const history = entries.toSorted((first, second) => Date.parse(first.at) - Date.parse(second.at));
  const [earliestEntry] = history;
  const latestEntry =
    history.findLast((entry) => entry.status || entry.statusCode) ?? earliestEntry;
  if (!earliestEntry || !latestEntry) throw new RangeError("entries must not be empty");
  return {
    ...identity,
    submittedAt: earliestEntry.at,
    status: latestEntry.status,
    statusCode: latestEntry.statusCode,
    history,
  };
}

export function mapStatusList({ dataStatus, dataRespon }: WireStatusList): DocumentSubmission[] {
  const statusRows = (dataStatus ?? []).map((row) => ({
    row,
    entry: {
      at: row.waktuStatus,
      status: row.keterangan ?? "",
      statusCode: row.kodeProses ?? row.kodeStatus ?? undefined,
    },
  }));
  const responseRows = (dataRespon ?? []).map((row) => ({
    row,
    entry: {
      at: row.waktuRespon ?? row.waktuStatus,
      status: row.keterangan ?? "",
      note: [row.nomorRespon, ...(row.pesan ?? [])].filter(Boolean).join("\n") || undefined,
    },
  }));

  const groupsByNumber = new Map<
    string,
    { documentCode?: string | null; entries: DocumentHistoryEntry[] }
  >();
  // Responses come first, so that a status with the same time ends the history.
  for (const { row, entry } of [...responseRows, ...statusRows]) {
    if (!entry.at) continue;
    const group = groupsByNumber.get(row.nomorAju) ?? { entries: [] };
    group.documentCode ??= row.kodeDokumen;
    group.entries.push({ ...entry, at: entry.at });
    groupsByNumber.set(row.nomorAju, group);
  }
  return [...groupsByNumber].map(([number, { documentCode, entries }]) =>
    buildDocument(identifyDocument(number, documentCode), entries),
  );
}

export function mapExciseRow(row: WireExciseRow): DocumentSubmission {
  return buildDocument({ number: row.nomorAju, type: "excise", formName: "CK-5" }, [
    { at: row.tanggalAju, status: row.status ?? "" },
  ]);
}

export function mergeManifestHistory(
  document: DocumentSubmission,
  { data }: WireManifestHistory,
): DocumentSubmission {
  const additionalEntries = (data ?? [])
    .map((row) => ({ at: row.waktu_rekam, status: row.status }))
    .filter(
      ({ at, status }) =>
        !document.history.some((entry) => entry.at === at && entry.status === status),
    );
  return {
    ...buildDocument(document, [...document.history, ...additionalEntries]),
    submittedAt: document.submittedAt,
  };
}
