import { fireEventAsync, screen } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { launchApp, pressButton, pressControl, readRawStorage } from "../../../../test/appDriver";
import { fillTravellerStep } from "../../../../test/userActions";

async function openMore() {
  await launchApp();
  await fireEventAsync.press(screen.getByText("More"));
}

it.each([
  ["en", "Where is your parcel?"],
  ["id", "Sampai mana paket Anda?"],
  ["in", "Sampai mana paket Anda?"],
  ["ja", "Sampai mana paket Anda?"],
])("with device language %s shows %s", async (languageCode, expectedText) => {
  await launchApp({ languageCode });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("keeps the chosen language after a restart", async () => {
  await openMore();
  await pressButton(/Language/);
  await pressControl("radio", "Bahasa Indonesia");

  await launchApp();

  expect(screen.getByText("Sampai mana paket Anda?")).toBeOnTheScreen();
});

it("applies the chosen theme", async () => {
  await openMore();
  await pressButton(/Theme/);

  await pressControl("radio", "Dark");

  expect(screen.getByText("Glossary")).toHaveStyle({ color: "#EDF2F9" });
});

it.each([
  ["Glossary", "SPPBMCP"],
  ["Privacy", "Passes through to customs"],
  ["About Tiba", "Not a government app"],
])("opens %s", async (rowName, expectedText) => {
  await openMore();

  await pressButton(rowName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("erases every record and the encryption key after confirmation", async () => {
  await launchApp();
  await fillTravellerStep();
  await openMore();

  await pressButton("Erase all data on this device");
  await pressButton("Erase everything");

  expect(await readRawStorage()).toEqual({});
  expect(await SecureStore.getItemAsync("encryptionKey")).toBeNull();
});
