import { storedDeclarationSchema, normalizeIdentifier, type DeclarationContent } from "@tiba/core";
import { createFilingService, type StoredFiling } from "../filings";
import { declarationValuesSchema, type DeclarationValues } from "./declarationForm";

export type Declaration = StoredFiling<DeclarationValues, DeclarationContent>;

export const declarationService = createFilingService({
  name: "declarations",
  path: "/declarations",
  officialUrl: "https://allindonesia.imigrasi.go.id",
  formSchema: declarationValuesSchema,
  contentSchema: storedDeclarationSchema,
});

/** Formats "ga875" as "GA 875". */
export function formatFlightNumber(text: string): string {
  return normalizeIdentifier(text).replace(/^([A-Z]{3}|\w{2})(?=\d)/, "$1 ");
}
