export { DocumentDetailScreen } from "./screens/DocumentDetailScreen";
export { DocumentListScreen } from "./screens/DocumentListScreen";
