import { act, screen } from "@testing-library/react-native";
import { useCameraPermissions } from "expo-camera";
import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import { advanceTime, launchApp, pressButton, setAppState } from "../../../test/appDriver";
import { listRequests } from "../../../test/mockApi";

const requestPermission = jest.fn();

function stubPermission(status, canAskAgain = true) {
  useCameraPermissions.mockReturnValue([
    { status, granted: status === "granted", canAskAgain },
    requestPermission,
    jest.fn(),
  ]);
}

async function scanBarcodes(texts) {
  const { onBarcodeScanned } = screen.UNSAFE_getByType("CameraView").props;
  await act(async () => texts.forEach((data) => onBarcodeScanned({ data })));
  await advanceTime();
}

beforeEach(async () => {
  stubPermission("granted");
  await launchApp();
});

it.each(["undetermined", "denied"])(
  "asks for a permission that is %s after the explanation",
  async (status) => {
    stubPermission(status);
    await pressButton("Scan waybill");

    await pressButton("Continue");

    expect(requestPermission).toHaveBeenCalledTimes(1);
  },
);

it("opens the settings for a permanently denied permission", async () => {
  stubPermission("denied", false);
  await pressButton("Scan waybill");

  await pressButton("Open settings");

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it("confirms one result for five callbacks of one barcode", async () => {
  await pressButton("Scan waybill");

  await scanBarcodes(Array(5).fill("RR246813576CN"));

  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

it("tracks the number inside a FedEx barcode", async () => {
  await pressButton("Scan waybill");

  await scanBarcodes(["1001921334250001000300779017972697"]);

  expect(listRequests("get", "/tracking").map(({ url }) => url)).toEqual([
    "/tracking/779017972697",
  ]);
});

it("prefers the waybill to another barcode on the label", async () => {
  await pressButton("Scan waybill");

  await scanBarcodes(["ORDER-778899", "RR246813576CN"]);

  expect(listRequests("get", "/tracking")[0].url).toBe("/tracking/RR246813576CN");
});

it("accepts a waybill of unknown format after a second in view", async () => {
  await pressButton("Scan waybill");
  await scanBarcodes(["JX1234567890"]);

  await advanceTime(1000);
  await scanBarcodes(["JX1234567890"]);

  expect(listRequests("get", "/tracking")[0].url).toBe("/tracking/JX1234567890");
});

it("ignores an EAN-13 before the IMEI", async () => {
  await pressButton("Register IMEI");
  await pressButton("Scan IMEI 1");

  await scanBarcodes(["8806095299471", "351234567890124"]);

  expect(screen.getByLabelText("IMEI 1")).toHaveDisplayValue("351234567890124");
});

it("turns the torch on", async () => {
  await pressButton("Scan waybill");

  await pressButton("Torch");

  expect(screen.UNSAFE_getByType("CameraView").props.enableTorch).toBe(true);
});

it.each([
  ["the app goes to the background", () => setAppState("background")],
  ["the user chooses manual entry", () => pressButton("Type the number")],
])("turns the camera off when %s", async (_description, leaveScanner) => {
  await pressButton("Scan waybill");

  await leaveScanner();

  expect(screen.UNSAFE_queryByType("CameraView")).toBeNull();
});
