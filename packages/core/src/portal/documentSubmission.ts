import { z } from "zod";
import { normalizeTypedText } from "../text/normalizeText";
import { isoDateSchema, isoInstantSchema } from "../time/calendar";

export const DOCUMENT_TYPES = ["import", "export", "manifest", "bondedZone", "excise"] as const;

const documentHistoryEntrySchema = z.object({
  at: isoInstantSchema,
  /** The service's own text; empty when it sends none. */
  status: z.string(),
  /** DJBC process code. An office's response has none. */
  statusCode: z.string().optional(),
  note: z.string().optional(),
});

export const documentSubmissionSchema = z.object({
  number: z.string(),
  type: z.enum(DOCUMENT_TYPES),
  /** The form's name, such as "BC 2.0". */
  formName: z.string().optional(),
  submittedAt: isoInstantSchema,
  status: z.string(),
  statusCode: z.string().optional(),
  /** Oldest first. */
  history: z.array(documentHistoryEntrySchema),
});

export const documentListSchema = z.array(documentSubmissionSchema);

/** `from` and `to` are inclusive dates in Jakarta. An absent field does not filter. */
export const documentFilterSchema = z
  .object({ type: z.enum(DOCUMENT_TYPES), from: isoDateSchema, to: isoDateSchema })
  .partial()
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ["to"],
    message: "must not be before from",
  });

export type DocumentType = (typeof DOCUMENT_TYPES)[number];
export type DocumentHistoryEntry = z.infer<typeof documentHistoryEntrySchema>;
export type DocumentSubmission = z.infer<typeof documentSubmissionSchema>;
export type DocumentFilter = z.infer<typeof documentFilterSchema>;

/** Removes the separators with which people write a submission number or a part of one. */
export function normalizeDocumentNumber(text: string): string {
  return normalizeTypedText(text).replace(/[ .-]/g, "").toUpperCase();
}

/** Groups a 26-character number as office and form, company, date and sequence. */
export function formatDocumentNumber(number: string): string {
  return number.replace(/^(\w{6})(\w{6})(\d{8})(\w{6})$/, "$1-$2-$3-$4");
}
