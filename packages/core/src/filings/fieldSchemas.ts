// Field rules that the app's forms and the API share. Each message is a code that the app translates.
import { z } from "zod";
import { normalizeTypedText } from "../text/normalizeText";
import { normalizeImei, parseImei } from "./parseImei";

export const MAX_TEXT_FIELD_LENGTH = 100;

/** Normalizes a passport or flight number. */
export function normalizeIdentifier(text: string): string {
  return normalizeTypedText(text).replace(/[ -]/g, "").toUpperCase();
}

export const textFieldSchema = z
  .string()
  .overwrite(normalizeTypedText)
  .min(1, "required")
  .max(MAX_TEXT_FIELD_LENGTH, "tooLong");

export const fullNameSchema = textFieldSchema.refine(
  (name) => /^['’]?\p{L}[\p{L}\p{M} .,'‘’`/@-]*$/u.test(name),
  "nameFormat",
);

const identifierSchema = z.string().overwrite(normalizeIdentifier).min(1, "required");

export const passportNumberSchema = identifierSchema.regex(/^[A-Z0-9]{5,15}$/, "passportFormat");

/** An IATA or ICAO airline code, up to four digits and an optional suffix. */
export const flightNumberSchema = identifierSchema.regex(
  /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])\d{1,4}[A-Z]?$/,
  "flightFormat",
);

export const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/, "choiceRequired");

/** An IMEI, or an empty string for none. */
export const optionalImeiSchema = z
  .string()
  .overwrite(normalizeImei)
  .refine((imei) => imei === "" || parseImei(imei).kind === "valid", "imeiInvalid");

export const imeiSchema = optionalImeiSchema.min(1, "required");

interface ImeiPair {
  imei1: string;
  imei2?: string | null;
}

export function checkImeisDiffer({ imei1, imei2 }: ImeiPair, context: z.RefinementCtx): void {
  if (imei2 && imei2 === imei1)
    context.addIssue({ code: "custom", path: ["imei2"], message: "imeiSame" });
}

/** Reports each IMEI that an earlier entry of `devices` already has. */
export function checkDevicesDiffer(devices: ImeiPair[], context: z.RefinementCtx): void {
  devices.forEach((device, index) => {
    const earlierImeis = devices.slice(0, index).flatMap(({ imei1, imei2 }) => [imei1, imei2]);
    for (const fieldName of ["imei1", "imei2"] as const) {
      if (device[fieldName] && earlierImeis.includes(device[fieldName])) {
        context.addIssue({ code: "custom", path: [index, fieldName], message: "imeiDuplicate" });
      }
    }
  });
}
