import { z } from "zod";
import { decimalStringSchema } from "../duty/calculationSchemas";
import { currencyCodeSchema } from "../rates/exchangeRate";
import { isoDateSchema } from "../time/calendar";
import {
  checkDevicesDiffer,
  checkImeisDiffer,
  countryCodeSchema,
  flightNumberSchema,
  fullNameSchema,
  imeiSchema,
  optionalImeiSchema,
  passportNumberSchema,
  textFieldSchema,
} from "./fieldSchemas";

export const MAX_FAMILY_COUNT = 20;
export const MAX_DECLARED_ITEM_COUNT = 50;
/** Applies while no traveller rule gives `maxDeviceCount`. */
export const DEFAULT_MAX_DEVICE_COUNT = 2;

const valueSchema = z.union([z.number(), decimalStringSchema.transform(Number)]).pipe(
  z
    .number()
    .positive()
    .lt(1e12)
    .refine((value) => Number(value.toFixed(2)) === value, "tooManyDecimals"),
);

export const quantitySchema = z
  .int("quantityRange")
  .min(1, "quantityRange")
  .max(9999, "quantityRange");

const declaredItemSchema = z.object({
  description: textFieldSchema,
  quantity: quantitySchema,
  /** Value of one unit. */
  value: valueSchema,
  currency: currencyCodeSchema,
});

const deviceShape = {
  imei1: imeiSchema,
  imei2: optionalImeiSchema.nullish(),
  brand: textFieldSchema,
  model: textFieldSchema,
  value: valueSchema,
  currency: currencyCodeSchema,
};

const deviceSchema = z.object(deviceShape).superRefine(checkImeisDiffer);

export const declarationContentSchema = z.object({
  passportNo: passportNumberSchema,
  fullName: fullNameSchema,
  nationality: countryCodeSchema,
  birthDate: isoDateSchema,
  flightNo: flightNumberSchema,
  arrivalDate: isoDateSchema,
  /** Family members who travel along, excluding the traveller. */
  familyCount: z.int().min(0).max(MAX_FAMILY_COUNT),
  restrictedGoods: z.boolean(),
  cashOverLimit: z.boolean(),
  items: z.array(declaredItemSchema).max(MAX_DECLARED_ITEM_COUNT),
  devices: z.array(deviceSchema).superRefine(checkDevicesDiffer),
});

export const registrationContentSchema = z
  .object({ ...deviceShape, passportNo: passportNumberSchema, arrivalDate: isoDateSchema })
  .superRefine(checkImeisDiffer);

/** A record's id, which is also its idempotency key. */
export const filingIdSchema = z.guid();

export const filingResultSchema = z.object({
  state: z.enum(["submitted", "accepted", "registered", "rejected"]),
  /** Null while the service has issued none. */
  reference: z.string().min(1).max(200).nullable().default(null),
  rejectReason: z.string().nullish(),
});

export type DeclaredItem = z.infer<typeof declaredItemSchema>;
export type DeclaredDevice = z.infer<typeof deviceSchema>;
export type DeclarationContent = z.infer<typeof declarationContentSchema>;
export type RegistrationContent = z.infer<typeof registrationContentSchema>;
export type FilingResult = z.infer<typeof filingResultSchema>;
