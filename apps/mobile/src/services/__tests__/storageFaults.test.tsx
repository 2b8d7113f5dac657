import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import {
  failStorageWrites,
  fillFields,
  launchApp,
  pressButton,
  storeParcel,
} from "../../../test/appDriver";
import { fillTravellerStep } from "../../../test/userActions";

const WAYBILL = "EE314159268JP";
const STORAGE_KEY = `tiba/parcels/${WAYBILL}`;
const RESULT_URL = `tiba://track/${WAYBILL}`;

describe.each([
  ["truncated JSON", '{"formatVersion":1,"da', /The data is damaged/],
  ["an unexpected shape", '{"formatVersion":1,"data":{"waybill":7}}', /The data is damaged/],
  ["a newer format", '{"formatVersion":2,"data":{}}', /comes from a newer version/],
])("a record with %s", (_description, storedText, expectedMessage) => {
  beforeEach(() => AsyncStorage.setItem(STORAGE_KEY, storedText));

  it("is reported", async () => {
    await launchApp();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("does not hide the other records", async () => {
    await storeParcel("RR246813576CN");

    await launchApp();

    expect(screen.getByText("RR246813576CN")).toBeOnTheScreen();
  });

  it("is never overwritten", async () => {
    await launchApp({ url: RESULT_URL });

    await pressButton("Save number");

    expect(await AsyncStorage.getItem(STORAGE_KEY)).toBe(storedText);
  });
});

it("keeps a typed name when its write fails", async () => {
  await storeParcel(WAYBILL);
  await launchApp({ url: RESULT_URL });
  await pressButton("Add a name");
  await fillFields({ Name: "Keyboard" });
  failStorageWrites();

  await pressButton("Save");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Keyboard");
});

it("starts on Restart after storage was unreadable at launch", async () => {
  jest.spyOn(console, "error").mockImplementationOnce(() => undefined);
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error("Simulated read failure"));
  await launchApp();

  await pressButton("Restart Tiba");

  expect(screen.getByText("Where is your parcel?")).toBeOnTheScreen();
});

describe("with an encrypted draft", () => {
  beforeEach(async () => {
    await launchApp();
    await fillTravellerStep();
  });

  it("explains a lost encryption key, also after a new key was created", async () => {
    await SecureStore.deleteItemAsync("encryptionKey");
    await launchApp();
    await fillTravellerStep();

    await launchApp();

    expect(
      screen.getByText(/^1 saved record can't be opened\. This phone no longer has the key/),
    ).toBeOnTheScreen();
  });

  it("offers no deletion when secure storage fails once", async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error("Simulated keystore failure"));

    await launchApp();

    expect(screen.getByText(/close Tiba and open it again\.$/)).toBeOnTheScreen();
  });

  it("keeps the key when secure storage fails once", async () => {
    const expectedKey = await SecureStore.getItemAsync("encryptionKey");
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error("Simulated keystore failure"));
    await launchApp();

    await fillTravellerStep();

    expect(await SecureStore.getItemAsync("encryptionKey")).toBe(expectedKey);
  });
});
