import { screen } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import * as Linking from "expo-linking";
import { launchApp, pressButton } from "../../../../test/appDriver";
import { mockApi } from "../../../../test/mockApi";

async function openContact(options) {
  await launchApp(options);
  await pressButton("Contact");
}

it.each([
  ["Call", "tel:1500225"],
  [/Email/, "mailto:info@customs.go.id"],
  [/Instagram/, "https://www.instagram.com/beacukairi"],
])("opens %s as %s", async (buttonName, expectedUrl) => {
  await openContact();

  await pressButton(buttonName);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it("copies the value when no app can open it", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("Simulated missing handler"));
  await openContact();

  await pressButton("Call");

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith("1500225");
});

it("shows the cached channels offline", async () => {
  await launchApp();

  await openContact({ isOnline: false });

  expect(screen.getByText("1500225")).toBeOnTheScreen();
});

it("keeps the last good copy when a channel has another URL scheme", async () => {
  await launchApp();
  const channel = { type: "phone", label: { en: "Text", id: "SMS" }, value: "123", url: "sms:123" };
  mockApi.onGet("/config/contact").reply(200, { name: "Bravo", channels: [channel] });

  await openContact();

  expect(screen.getByText("1500225")).toBeOnTheScreen();
});
