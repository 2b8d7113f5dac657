import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { TEST_LOGIN } from "../../../dev/testLogins";
import { advanceTime, fillFields, pressButton, pressControl } from "./appDriver";
import { mockApi } from "./mockApi";

/** From Home, calculates USD 100 of footwear with USD 10 freight. */
export async function calculateFootwearDuty() {
  await pressButton("Duty Calculator");
  await pressButton(/^Goods category/);
  await pressControl("radio", /Footwear/);
  await fillFields({ "Goods value": "100", Freight: "10" });
  await pressButton("Calculate");
}

/** From Home, opens the wizard and fills step 1. */
export async function fillTravellerStep() {
  await pressButton("Customs Declaration");
  await pressButton("New declaration");
  await fillFields({
    "Passport number": " x 1234567 ",
    "Full name": "Sumarni",
    "Date of birth": "17081990",
    "Flight number": "ga 875",
  });
  await pressButton(/^Nationality/);
  await pressControl("radio", /Indonesia/);
  await pressControl("radio", "Today");
}

export async function openGoodsStep() {
  await fillTravellerStep();
  await pressButton("Continue");
  await pressButton("Continue");
}

export async function openDevicesStep() {
  await openGoodsStep();
  await pressButton("Add item");
  await fillFields({ Description: "Leather handbag", "Value per unit": "799" });
  await pressButton("Done");
  for (const option of screen.getAllByRole("radio", { name: "No" }))
    await fireEventAsync.press(option);
  await pressButton("Continue");
}

export async function confirmDeclaration() {
  await openDevicesStep();
  await pressButton("Continue");
  await pressControl("checkbox", /I confirm/);
}

export function fillDevice(imei) {
  return fillFields({ "IMEI 1": imei, Brand: "Samsung", Model: "Galaxy S26", Value: "799" });
}

/** Picks `date` in the open native picker, and confirms the sheet that iOS shows it in. */
export async function pickDate(date) {
  const { onValueChange } =
    screen.UNSAFE_queryByType("DateTimePicker")?.props ??
    DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => onValueChange({}, date));
  for (const button of screen.queryAllByRole("button", { name: "Done" }))
    await fireEventAsync.press(button);
  await advanceTime();
}

/** From Home, fills Register IMEI. */
export async function fillRegistration(imei = "35 123456 789012 4") {
  await pressButton("Register IMEI");
  await fillDevice(imei);
  await fillFields({ "Passport number": "X1234567" });
  await pressButton(/^Arrival date/);
  await pickDate(new Date(2027, 0, 11));
}

/** Signs in for one hour from `serverTime`. */
export async function signInAs(userId, serverTime = new Date()) {
  const session = {
    userId,
    displayName: `PT ${userId}`,
    accessToken: `token-${userId}`,
    expiresAt: new Date(serverTime.getTime() + 3_600_000).toISOString(),
  };
  mockApi.onPost("/auth/login").reply(200, session, { date: serverTime.toUTCString() });
  await fillFields({ Username: TEST_LOGIN.username, Password: TEST_LOGIN.password });
  await pressButton("Sign in");
}
