import * as SecureStore from "expo-secure-store";
import { Appearance, Share } from "react-native";
import type { PlatformAdapters } from "../services/platformAdapters";
import { raiseBrightness } from "./brightness";
import { BarcodeCamera, useCameraPermission } from "./camera";
import { DatePicker } from "./DatePicker";

/** Keeps secrets out of iCloud Keychain and of a restore to another device. */
const SECRET_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const nativeAdapters: PlatformAdapters = {
  readSecret: (name) => SecureStore.getItemAsync(name, SECRET_OPTIONS),
  writeSecret: (name, value) => SecureStore.setItemAsync(name, value, SECRET_OPTIONS),
  deleteSecret: (name) => SecureStore.deleteItemAsync(name, SECRET_OPTIONS),
  async shareText(message) {
    await Share.share({ message });
  },
  raiseBrightness,
  setColorScheme: Appearance.setColorScheme,
  useCameraPermission,
  BarcodeCamera,
  DatePicker,
};
