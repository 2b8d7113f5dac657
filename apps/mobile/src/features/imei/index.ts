export { openImeiRegistration } from "./registrations";
export { RegistrationDetailScreen } from "./screens/RegistrationDetailScreen";
export { RegistrationFormScreen } from "./screens/RegistrationFormScreen";
export { RegistrationListScreen } from "./screens/RegistrationListScreen";
