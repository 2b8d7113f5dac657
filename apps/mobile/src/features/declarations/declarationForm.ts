import {
  checkAmountField,
  checkDevicesDiffer,
  countryCodeSchema,
  flightNumberSchema,
  fullNameSchema,
  getDeclarationWindow,
  getJakartaDate,
  normalizeTypedText,
  parseBirthDate,
  passportNumberSchema,
  quantitySchema,
  readAmountField,
  textFieldSchema,
  type DeclarationContent,
  type DeclaredItem,
  type Locale,
} from "@tiba/core";
import { z } from "zod";
import { createDeviceSchema, deviceValuesSchema } from "../filings";

const itemValuesSchema = z.object({
  description: z.string(),
  quantity: z.string(),
  value: z.string(),
  currency: z.string(),
});

export const declarationValuesSchema = z.object({
  stepIndex: z.int(),
  passportNo: z.string(),
  fullName: z.string(),
  nationality: z.string(),
  birthDate: z.string(),
  flightNo: z.string(),
  arrivalDate: z.string(),
  familyCount: z.int(),
  /** Null while unanswered. */
  restrictedGoods: z.boolean().nullable(),
  cashOverLimit: z.boolean().nullable(),
  items: z.array(itemValuesSchema),
  devices: z.array(deviceValuesSchema),
});

/** The wizard's current step and its fields as typed. */
export type DeclarationValues = z.infer<typeof declarationValuesSchema>;
export type ItemValues = z.infer<typeof itemValuesSchema>;

export const EMPTY_ITEM: ItemValues = {
  description: "",
  quantity: "1",
  value: "",
  currency: "USD",
};

export const EMPTY_DECLARATION: DeclarationValues = {
  stepIndex: 0,
  passportNo: "",
  fullName: "",
  nationality: "",
  birthDate: "",
  flightNo: "",
  arrivalDate: "",
  familyCount: 0,
  restrictedGoods: null,
  cashOverLimit: null,
  items: [],
  devices: [],
};

export const STEP_NAMES = ["traveller", "family", "goods", "devices", "review"] as const;

export type StepName = (typeof STEP_NAMES)[number];

/** In the order in which they appear. */
export const FIELDS_BY_STEP: Record<StepName, (keyof DeclarationValues)[]> = {
  traveller: ["passportNo", "fullName", "nationality", "birthDate", "flightNo", "arrivalDate"],
  family: ["familyCount"],
  goods: ["items", "restrictedGoods", "cashOverLimit"],
  devices: ["devices"],
  review: [],
};

const birthDateSchema = z.string().transform((text, context) => {
  const birthDate = parseBirthDate(text, getJakartaDate());
  if (birthDate.kind === "valid") return birthDate.value;
  context.addIssue(birthDate.reason);
  return z.NEVER;
});

/** A draft may hold a date after the submission window; the review step refuses to send it. */
const arrivalDateSchema = z
  .string()
  .min(1, "choiceRequired")
  .refine((date) => date >= getDeclarationWindow(getJakartaDate()).minDate, "arrivalPast");

const answerSchema = z.boolean().nullable().pipe(z.boolean("answerRequired"));

const quantityTextSchema = z
  .string()
  .overwrite(normalizeTypedText)
  .regex(/^\d+$/, "quantityRange")
  .transform(Number)
  .pipe(quantitySchema);

function createItemSchema(locale: Locale): z.ZodType<DeclaredItem, ItemValues> {
  return itemValuesSchema
    .extend({ description: textFieldSchema, quantity: quantityTextSchema })
    .superRefine(({ value, currency }, context) =>
      checkAmountField(context, ["value"], { text: value, currency, locale }),
    )
    .transform((item) => ({ ...item, value: Number(readAmountField(item.value, locale)) }));
}

export function createDeclarationSchema(
  locale: Locale,
): z.ZodType<DeclarationContent, DeclarationValues> {
  return declarationValuesSchema
    .extend({
      passportNo: passportNumberSchema,
      fullName: fullNameSchema,
      nationality: countryCodeSchema,
      birthDate: birthDateSchema,
      flightNo: flightNumberSchema,
      arrivalDate: arrivalDateSchema,
      restrictedGoods: answerSchema,
      cashOverLimit: answerSchema,
      items: z.array(createItemSchema(locale)),
      devices: z.array(createDeviceSchema(locale)).superRefine(checkDevicesDiffer),
    })
    .transform(({ stepIndex, ...content }) => content);
}
