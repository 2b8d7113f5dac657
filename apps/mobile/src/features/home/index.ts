export { HomeScreen } from "./HomeScreen";
export { SERVICES } from "./services";
