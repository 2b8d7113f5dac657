import type { PlatformAdapters } from "@tiba/mobile/src/services/platformAdapters";
import { copyText } from "@tiba/mobile/src/services/systemActions";
import { BrowserDatePicker } from "./BrowserDatePicker";
import { SimulatedCamera, useSimulatedCameraPermission } from "./SimulatedCamera";

/** Secrets are plain localStorage entries, sharing copies the text, and brightness does nothing. */
export const browserAdapters: PlatformAdapters = {
  readSecret: async (name) => localStorage.getItem(`secret/${name}`),
  writeSecret: async (name, value) => localStorage.setItem(`secret/${name}`, value),
  deleteSecret: async (name) => localStorage.removeItem(`secret/${name}`),
  shareText: (message) => copyText(message),
  raiseBrightness: async () => async () => undefined,
  setColorScheme: (scheme) =>
    document.documentElement.style.setProperty(
      "color-scheme",
      scheme === "unspecified" ? "light dark" : scheme,
    ),
  useCameraPermission: useSimulatedCameraPermission,
  BarcodeCamera: SimulatedCamera,
  DatePicker: BrowserDatePicker,
};
