// Hermes lacks these.
for (const memberName of ["PluralRules", "RelativeTimeFormat", "DisplayNames", "ListFormat"]) {
  Reflect.deleteProperty(Intl, memberName);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, "formatToParts");
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, "formatRange");

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

jest.mock("expo-brightness", () => ({
  getBrightnessAsync: jest.fn(async () => 0.4),
  setBrightnessAsync: jest.fn(async () => undefined),
  restoreSystemBrightnessAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-camera", () => ({ CameraView: "CameraView", useCameraPermissions: jest.fn() }));
jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock("expo-linking", () => ({
  createURL: () => "tiba://",
  openURL: jest.fn(),
  openSettings: jest.fn(),
}));
jest.mock("expo-localization", () => ({ useLocales: jest.fn() }));
jest.mock("expo-secure-store", () => {
  const secrets = new Map();
  return {
    secrets,
    getItemAsync: jest.fn(async (name) => secrets.get(name) ?? null),
    setItemAsync: jest.fn(async (name, value) => void secrets.set(name, value)),
    deleteItemAsync: jest.fn(async (name) => void secrets.delete(name)),
  };
});
