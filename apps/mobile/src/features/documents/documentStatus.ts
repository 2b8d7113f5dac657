import type { DocumentSubmission } from "@tiba/core";
import type { TFunction } from "i18next";
import type { ToneBadgeProps } from "../../components";
import { documentStatuses } from "../../i18n/en";
import type { Tone } from "../../theme";

type ProcessCode = keyof typeof documentStatuses;

/** Every other documented code is ordinary progress, in the primary tone. */
const CODES_BY_TONE: [Tone, ProcessCode[]][] = [
  ["neutral", ["001", "960", "962", "969"]],
  ["warning", ["300", "330", "410", "415", "440", "981"]],
  ["danger", ["120", "900", "965"]],
  ["success", ["501", "514", "800", "966", "971"]],
];

function isProcessCode(code: string): code is ProcessCode {
  return Object.hasOwn(documentStatuses, code);
}

/** Returns our label for a documented process code, otherwise the service's own text. */
export function getDocumentStatusBadge(
  { status, statusCode = "" }: Pick<DocumentSubmission, "status" | "statusCode">,
  t: TFunction,
): ToneBadgeProps {
  if (!isProcessCode(statusCode))
    return { label: status || statusCode || t("documents.noStatus"), tone: "neutral" };
  const [tone = "primary"] = CODES_BY_TONE.find(([, codes]) => codes.includes(statusCode)) ?? [];
  return { label: t(`documentStatuses.${statusCode}`), tone };
}

/** Formats as "Import · BC 2.0". */
export function describeDocumentType({ type, formName }: DocumentSubmission, t: TFunction): string {
  return [t(`documents.types.${type}`), formName].filter(Boolean).join(" · ");
}
