// The fixture is what a release wrote. Never edit it: a later format must migrate it.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { launchApp, pressButton } from "../../../test/appDriver";
import { entries, secrets } from "../../../test/storageFormat1.json";
import { useStorageFaults } from "../storage/deviceStorage";

beforeEach(async () => {
  await AsyncStorage.multiSet(Object.entries(entries));
  for (const [name, value] of Object.entries(secrets)) await SecureStore.setItemAsync(name, value);
  // The stored language setting is English.
  await launchApp({ isOnline: false, languageCode: "id" });
});

it("reads every record", () => {
  expect([...useStorageFaults.getState()]).toEqual([]);
});

it.each([
  [
    "the parcel with its timeline and estimate",
    [/Running shoes/],
    "Rp 108,000 above your estimate",
  ],
  ["the saved estimate", ["Duty Calculator", "Saved estimates", /Trail shoes/], "Rp 2,552,000"],
  ["the calculator's last category", ["Duty Calculator"], "Footwear"],
  ["the accepted declaration", ["Customs Declaration", "Show QR code"], "DEMO-K7QM2X"],
  ["the rejected declaration", ["Customs Declaration"], "Paspor tidak dikenal"],
  ["the unconfirmed declaration", ["Customs Declaration"], "Not confirmed yet"],
  ["the draft declaration", ["Customs Declaration", "Continue"], "Step 3 of 5 · Goods"],
  ["the registration", ["Register IMEI", "Show QR code"], "490154203237518"],
  ["the portal session", ["Document Status"], "PT Contoh"],
  ["the rates", ["Exchange Rates"], "Rp 17,000.00"],
  ["the contact channels", ["Contact"], "1500225"],
])("opens %s", async (_description, buttonNames, expectedText) => {
  for (const name of buttonNames) await pressButton(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
