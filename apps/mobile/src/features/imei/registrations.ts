import { registrationContentSchema, type RegistrationContent } from "@tiba/core";
import { randomUUID } from "expo-crypto";
import type { StackNavigation } from "../../navigation/routes";
import { createFilingService, type StoredFiling } from "../filings";
import { registrationValuesSchema, type RegistrationValues } from "./registrationForm";

export type Registration = StoredFiling<RegistrationValues, RegistrationContent>;

export const registrationService = createFilingService({
  name: "registrations",
  path: "/imei",
  officialUrl: "https://www.beacukai.go.id/register-imei.html",
  formSchema: registrationValuesSchema,
  contentSchema: registrationContentSchema,
});

/** The officer scans the QR code to register the device, so it shows before the registration. */
export function getQrReference(registration: Registration): string | null {
  return registration.state === "draft" || registration.state === "rejected"
    ? null
    : registration.reference;
}

/** Opens the list of registrations, or the form when there is none yet. */
export function openImeiRegistration(navigation: StackNavigation): void {
  if (registrationService.store.getRecords().size > 0) navigation.navigate("Registrations");
  else navigation.navigate("RegistrationForm", { recordKey: randomUUID() });
}
