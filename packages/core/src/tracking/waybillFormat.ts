export interface WaybillFormat {
  name: "ems" | "postal" | "airWaybill" | "dhl" | "fedex" | "ups";
  isCheckDigitValid: boolean;
  /** ISO 3166 code of the country that issued a postal number. */
  countryCode?: string;
}

interface FormatDefinition {
  name: WaybillFormat["name"];
  /** Captures the serial number, the check digit and optionally the country code. */
  pattern: RegExp;
  computeCheckDigit: (serialNumber: string) => number;
}

/** Sums each digit times its weight, repeating `weights` as needed. */
function sumWeightedDigits(digits: string, weights: number[]): number {
  return [...digits].reduce(
    (sum, digit, index) => sum + Number(digit) * (weights[index % weights.length] ?? 0),
    0,
  );
}

/** UPU standard S10. */
function computePostalCheckDigit(serialNumber: string): number {
  const complement = 11 - (sumWeightedDigits(serialNumber, [8, 6, 4, 2, 3, 5, 9, 7]) % 11);
  return complement === 11 ? 5 : complement % 10;
}

function computeModulo7CheckDigit(serialNumber: string): number {
  return Number(serialNumber) % 7;
}

function computeFedexCheckDigit(serialNumber: string): number {
  return (sumWeightedDigits(serialNumber, [3, 1, 7]) % 11) % 10;
}

function computeUpsCheckDigit(serialNumber: string): number {
  // UPS maps A to 2, B to 3 and so on, modulo 10.
  const digits = serialNumber.replace(/[A-Z]/g, (letter) =>
    String((letter.charCodeAt(0) - 63) % 10),
  );
  return (10 - (sumWeightedDigits(digits, [1, 2]) % 10)) % 10;
}

const FORMAT_DEFINITIONS: FormatDefinition[] = [
  {
    name: "ems",
    pattern: /^E[A-Z](\d{8})(\d)([A-Z]{2})$/,
    computeCheckDigit: computePostalCheckDigit,
  },
  {
    name: "postal",
    pattern: /^[A-Z]{2}(\d{8})(\d)([A-Z]{2})$/,
    computeCheckDigit: computePostalCheckDigit,
  },
  {
    name: "airWaybill",
    pattern: /^\d{3}-?(\d{7})(\d)$/,
    computeCheckDigit: computeModulo7CheckDigit,
  },
  { name: "dhl", pattern: /^(\d{9})(\d)$/, computeCheckDigit: computeModulo7CheckDigit },
  { name: "fedex", pattern: /^(\d{11})(\d)$/, computeCheckDigit: computeFedexCheckDigit },
  { name: "ups", pattern: /^1Z([A-Z\d]{15})(\d)$/, computeCheckDigit: computeUpsCheckDigit },
];

/** Recognises the carrier format of a `waybill` that `parseWaybill` returned. */
export function detectWaybillFormat(waybill: string): WaybillFormat | undefined {
  for (const { name, pattern, computeCheckDigit } of FORMAT_DEFINITIONS) {
    const [, serialNumber, checkDigit, countryCode] = pattern.exec(waybill) ?? [];
    if (serialNumber) {
      return {
        name,
        countryCode,
        isCheckDigitValid: computeCheckDigit(serialNumber) === Number(checkDigit),
      };
    }
  }
  return undefined;
}
