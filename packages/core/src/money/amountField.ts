import type { z } from "zod";
import type { Locale } from "../text/locale";
import { parseAmount, type DecimalString } from "./parseAmount";

interface AmountField {
  text: string;
  locale: Locale;
  currency: string;
  /** An optional amount may be empty or 0. */
  isOptional?: boolean;
}

/** Returns the validation code for an amount field, or undefined when it is valid. */
export function findAmountError({
  text,
  locale,
  currency,
  isOptional,
}: AmountField): string | undefined {
  const amount = parseAmount(text, locale, currency);
  if (amount.kind === "ambiguous") return "ambiguous";
  if (amount.kind === "valid") return amount.value === "0" && !isOptional ? "zero" : undefined;
  return amount.reason === "empty" && isOptional ? undefined : amount.reason;
}

/** Adds the error of `field`, if any, to a form schema's refinement at `path`. */
export function checkAmountField(
  context: z.RefinementCtx,
  path: (string | number)[],
  field: AmountField,
): void {
  const message = findAmountError(field);
  if (message) context.addIssue({ code: "custom", path, message });
}

/** Returns the value of an amount field that has no error. An empty one is 0. */
export function readAmountField(text: string, locale: Locale): DecimalString {
  const amount = parseAmount(text, locale);
  if (amount.kind === "valid") return amount.value;
  if (amount.kind === "invalid" && amount.reason === "empty") return "0";
  throw new RangeError(`text must be validated before it is read (kind=${amount.kind})`);
}
