import * as Brightness from "expo-brightness";
import { Platform } from "react-native";
import { raiseBrightness } from "../brightness";

it("restores the brightness in the platform's way", async () => {
  const [expectedMethod, ...expectedArguments] = Platform.select({
    android: [Brightness.restoreSystemBrightnessAsync],
    ios: [Brightness.setBrightnessAsync, 0.4],
  });
  const restoreBrightness = await raiseBrightness();

  await restoreBrightness();

  expect(expectedMethod).toHaveBeenLastCalledWith(...expectedArguments);
});
