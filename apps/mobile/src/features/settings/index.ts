export { usePreferredLocale, usePreferredTheme } from "./preferences";
export { AboutScreen } from "./screens/AboutScreen";
export { GlossaryScreen } from "./screens/GlossaryScreen";
export { MoreScreen } from "./screens/MoreScreen";
export { PrivacyScreen } from "./screens/PrivacyScreen";
