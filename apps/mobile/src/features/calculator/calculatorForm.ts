import {
  checkAmountField,
  readAmountField,
  type CalculationInput,
  type DecimalString,
  type Locale,
} from "@tiba/core";
import { z } from "zod";

export const MAX_PARCEL_ITEM_COUNT = 20;

const calculatorValuesSchema = z.object({
  currency: z.string(),
  items: z.array(z.object({ value: z.string(), category: z.string() })),
  freight: z.string(),
  insurance: z.string(),
  carrierFees: z.string(),
});

/** The fields as typed. */
export type CalculatorValues = z.infer<typeof calculatorValuesSchema>;

export interface CalculatorSubmission {
  input: CalculationInput;
  carrierFees: DecimalString;
}

export function createCalculatorSchema(
  locale: Locale,
): z.ZodType<CalculatorSubmission, CalculatorValues> {
  return calculatorValuesSchema
    .superRefine(({ currency, items, freight, insurance, carrierFees }, context) => {
      items.forEach(({ value }, index) =>
        checkAmountField(context, ["items", index, "value"], { text: value, locale, currency }),
      );
      const optionalField = { locale, currency, isOptional: true };
      checkAmountField(context, ["freight"], { ...optionalField, text: freight });
      checkAmountField(context, ["insurance"], { ...optionalField, text: insurance });
      checkAmountField(context, ["carrierFees"], {
        ...optionalField,
        text: carrierFees,
        currency: "IDR",
      });
    })
    .transform(({ currency, items, freight, insurance, carrierFees }) => ({
      input: {
        currency,
        items: items.map(({ value, category }) => ({
          value: readAmountField(value, locale),
          category,
        })),
        freight: readAmountField(freight, locale),
        insurance: readAmountField(insurance, locale),
      },
      carrierFees: readAmountField(carrierFees, locale),
    }));
}

export function listValueFieldNames({ items }: CalculatorValues): `items.${number}.value`[] {
  return items.map((_, index) => `items.${index}.value` as const);
}
