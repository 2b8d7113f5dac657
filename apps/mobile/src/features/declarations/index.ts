export { DeclarationDetailScreen } from "./screens/DeclarationDetailScreen";
export { DeclarationListScreen } from "./screens/DeclarationListScreen";
export { DeclarationWizardScreen } from "./screens/DeclarationWizardScreen";
