import {
  checkAmountField,
  checkImeisDiffer,
  imeiSchema,
  optionalImeiSchema,
  readAmountField,
  textFieldSchema,
  type DeclaredDevice,
  type Locale,
} from "@tiba/core";
import { z } from "zod";

export const deviceValuesSchema = z.object({
  imei1: z.string(),
  imei2: z.string(),
  brand: z.string(),
  model: z.string(),
  value: z.string(),
  currency: z.string(),
});

/** The device fields as typed. */
export type DeviceValues = z.infer<typeof deviceValuesSchema>;

export const EMPTY_DEVICE: DeviceValues = {
  imei1: "",
  imei2: "",
  brand: "",
  model: "",
  value: "",
  currency: "USD",
};

export function createDeviceSchema(locale: Locale): z.ZodType<DeclaredDevice, DeviceValues> {
  return deviceValuesSchema
    .extend({
      imei1: imeiSchema,
      imei2: optionalImeiSchema,
      brand: textFieldSchema,
      model: textFieldSchema,
    })
    .superRefine(checkImeisDiffer)
    .superRefine(({ value, currency }, context) =>
      checkAmountField(context, ["value"], { text: value, currency, locale }),
    )
    .transform((device) => ({
      ...device,
      imei2: device.imei2 || undefined,
      value: Number(readAmountField(device.value, locale)),
    }));
}

/** Returns an empty string while neither brand nor model is filled in. */
export function formatDeviceName({ brand, model }: Pick<DeviceValues, "brand" | "model">): string {
  return `${brand} ${model}`.trim();
}
