import type { TFunction } from "i18next";
import { validation } from "./en";

/** The message of a form schema's issue. */
export type ValidationCode = keyof typeof validation;

function isValidationCode(code: string): code is ValidationCode {
  return code in validation;
}

export function translateFieldError(code: string | undefined, t: TFunction): string | undefined {
  if (code === undefined) return undefined;
  return t(`validation.${isValidationCode(code) ? code : "invalid"}`);
}
