import { normalizeTypedText } from "../text/normalizeText";

export type ParsedImei =
  | { kind: "valid"; value: string }
  | { kind: "invalid"; reason: "empty" | "invalidCharacter" | "wrongLength" | "wrongCheckDigit" };

const IMEI_LENGTH = 15;

/** Removes separators, and the label and software version of "IMEI1: 35-123456-789012-4 / 01". */
export function normalizeImei(text: string): string {
  return normalizeTypedText(text)
    .replace(/^IMEI( ?[12]\b| ?\(.*\))? ?:?/i, "")
    .replace(/\/ ?\d{2}$/, "")
    .replace(/[ ./-]/g, "");
}

function isLuhnValid(digits: string): boolean {
  const checksum = [...digits].reduce((sum, digit, index) => {
    const weightedDigit = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return sum + (weightedDigit > 9 ? weightedDigit - 9 : weightedDigit);
  }, 0);
  // Only fifteen zeros, a placeholder rather than a device, have checksum 0.
  return checksum > 0 && checksum % 10 === 0;
}

export function parseImei(text: string): ParsedImei {
  const digits = normalizeImei(text);
  if (digits === "") return { kind: "invalid", reason: "empty" };
  if (/\D/.test(digits)) return { kind: "invalid", reason: "invalidCharacter" };
  if (digits.length !== IMEI_LENGTH) return { kind: "invalid", reason: "wrongLength" };
  if (!isLuhnValid(digits)) return { kind: "invalid", reason: "wrongCheckDigit" };
  return { kind: "valid", value: digits };
}
