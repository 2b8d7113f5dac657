import {
  getJakartaDate,
  getRegistrationWindow,
  isArrivalTooFar,
  passportNumberSchema,
  type Locale,
  type RegistrationContent,
} from "@tiba/core";
import { z } from "zod";
import { createDeviceSchema, deviceValuesSchema, EMPTY_DEVICE } from "../filings";

export const registrationValuesSchema = z.object({
  device: deviceValuesSchema,
  passportNo: z.string(),
  arrivalDate: z.string(),
});

/** The fields as typed. */
export type RegistrationValues = z.infer<typeof registrationValuesSchema>;

export const EMPTY_REGISTRATION: RegistrationValues = {
  device: EMPTY_DEVICE,
  passportNo: "",
  arrivalDate: "",
};

const arrivalDateSchema = z
  .string()
  .min(1, "choiceRequired")
  .refine((date) => date >= getRegistrationWindow(getJakartaDate()).minDate, "arrivalTooOld")
  .refine((date) => !isArrivalTooFar(date), "arrivalTooFar");

export function createRegistrationSchema(
  locale: Locale,
): z.ZodType<RegistrationContent, RegistrationValues> {
  return z
    .object({
      device: createDeviceSchema(locale),
      passportNo: passportNumberSchema,
      arrivalDate: arrivalDateSchema,
    })
    .transform(({ device, ...traveller }) => ({ ...device, ...traveller }));
}
