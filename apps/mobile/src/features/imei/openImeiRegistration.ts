import { randomUUID } from "expo-crypto";
import type { StackNavigation } from "../../navigation/routes";
import { registrationService } from "./registrations";

/** Opens the list of registrations, or the form when there is none yet. */
export function openImeiRegistration(navigation: StackNavigation): void {
  if (registrationService.store.getRecords().size > 0) navigation.navigate("Registrations");
  else navigation.navigate("RegistrationForm", { recordKey: randomUUID() });
}
