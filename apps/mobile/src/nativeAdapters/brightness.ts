import * as Brightness from "expo-brightness";
import { Platform } from "react-native";

export async function raiseBrightness(): Promise<() => Promise<void>> {
  const previousBrightness = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
  // Android overrides the brightness of this window only; iOS changes it for the whole device.
  return Platform.OS === "android"
    ? Brightness.restoreSystemBrightnessAsync
    : () => Brightness.setBrightnessAsync(previousBrightness);
}
