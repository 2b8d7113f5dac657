export { openImeiRegistration } from "./openImeiRegistration";
export { RegistrationDetailScreen } from "./screens/RegistrationDetailScreen";
export { RegistrationFormScreen } from "./screens/RegistrationFormScreen";
export { RegistrationListScreen } from "./screens/RegistrationListScreen";
