import { storedRegistrationSchema, type RegistrationContent } from "@tiba/core";
import { createFilingService, type StoredFiling } from "../filings";
import { registrationValuesSchema, type RegistrationValues } from "./registrationForm";

export type Registration = StoredFiling<RegistrationValues, RegistrationContent>;

export const registrationService = createFilingService({
  name: "registrations",
  path: "/imei",
  officialUrl: "https://www.beacukai.go.id/register-imei.html",
  formSchema: registrationValuesSchema,
  contentSchema: storedRegistrationSchema,
});

/** The officer scans the QR code to register the device, so it shows before the registration. */
export function getQrReference(registration: Registration): string | null {
  return registration.state === "draft" || registration.state === "rejected"
    ? null
    : registration.reference;
}
