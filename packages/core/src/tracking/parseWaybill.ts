import { normalizeTypedText } from "../text/normalizeText";

export type WaybillErrorReason = "empty" | "invalidCharacter" | "tooShort" | "tooLong";

export type ParsedWaybill =
  { kind: "valid"; value: string } | { kind: "invalid"; reason: WaybillErrorReason };

const MIN_WAYBILL_LENGTH = 6;
const MAX_WAYBILL_LENGTH = 30;

/** A FedEx label barcode has 34 digits, of which the last 12 are the tracking number. */
const FEDEX_BARCODE_PATTERN = /^\d{22}(\d{12})$/;

/** A label that is copied along with the number, such as "AWB " or "No. Resi: ". */
const LABEL_PATTERN = /^((no|nomor)\.? ?)?(resi|awb|waybill|tracking)( (number|no\.?))?[ :#]+/i;

/** Parses a typed, pasted or scanned waybill into upper case without spaces. */
export function parseWaybill(text: string): ParsedWaybill {
  const compactText = normalizeTypedText(text).replace(LABEL_PATTERN, "").replace(/ /g, "");
  const waybill = FEDEX_BARCODE_PATTERN.exec(compactText)?.[1] ?? compactText;
  if (waybill === "") return { kind: "invalid", reason: "empty" };
  if (/[^A-Za-z0-9-]/.test(waybill)) return { kind: "invalid", reason: "invalidCharacter" };
  if (waybill.length < MIN_WAYBILL_LENGTH) return { kind: "invalid", reason: "tooShort" };
  if (waybill.length > MAX_WAYBILL_LENGTH) return { kind: "invalid", reason: "tooLong" };
  return { kind: "valid", value: waybill.toUpperCase() };
}
