import { screen } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import {
  fillFields,
  launchApp,
  pressButton,
  pressControl,
  setAppState,
  storeParcel,
} from "../../../../test/appDriver";
import { buildProblem, listRequests, mockApi, stubShipment } from "../../../../test/mockApi";
import { saveParcel } from "../savedParcels";

const FIELD_LABEL = "Waybill or receipt number";
const WAYBILL = "RR246813576CN";

async function openTrackParcel() {
  await launchApp();
  await pressButton("Track Parcel");
}

function storeParcels(parcelCount) {
  return Promise.all(
    Array.from({ length: parcelCount }, (_, index) =>
      storeParcel(`PARCEL${index}`, { lastOpenedAt: new Date(index * 1000).toISOString() }),
    ),
  );
}

function listVisibleWaybills() {
  return screen.getAllByText(/^(PARCEL\d+|RR\d+CN)$/).map((element) => element.props.children);
}

describe("entry", () => {
  it("names the cause of an invalid number", async () => {
    await openTrackParcel();
    await fillFields({ [FIELD_LABEL]: "RR24/68" });

    await pressButton("Track");

    expect(screen.getByText("Use only letters, digits and hyphens")).toBeOnTheScreen();
  });

  it.each([
    [" rr 246 813 576 cn", "Looks like a postal item from China"],
    ["RR246813577CN", /one digit may be wrong/],
  ])("hints at the format of pasted %j", async (text, expectedHint) => {
    Clipboard.getStringAsync.mockResolvedValue(text);
    await openTrackParcel();

    await pressButton("Paste");

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  it("tracks a number despite a wrong check digit", async () => {
    await openTrackParcel();
    await fillFields({ [FIELD_LABEL]: "RR246813577CN" });

    await pressButton("Track");

    expect(listRequests("get", "/tracking/RR246813577CN")).toHaveLength(1);
  });

  it("points to the existing entry of a saved number", async () => {
    await storeParcel(WAYBILL, { label: "Keyboard" });
    await openTrackParcel();

    await fillFields({ [FIELD_LABEL]: " rr 246 813 576 cn" });

    expect(screen.getByText("Already saved: Keyboard")).toBeOnTheScreen();
  });
});

describe("saved list", () => {
  it("refuses to save a number twice", async () => {
    await storeParcel(WAYBILL);
    await launchApp();

    expect(await saveParcel(WAYBILL)).toBe("duplicate");
  });

  it("refuses to save a 501st number", async () => {
    await storeParcels(500);
    await launchApp({ url: `tiba://track/${WAYBILL}` });

    await pressButton("Save number");

    expect(screen.getByText(/You can save up to 500 numbers/)).toBeOnTheScreen();
  });

  it("saves a number that is not found yet", async () => {
    mockApi.onGet(`/tracking/${WAYBILL}`).reply(...buildProblem("shipment-not-found"));
    await launchApp({ url: `tiba://track/${WAYBILL}` });

    await pressButton("Save number");
    await launchApp();

    expect(listVisibleWaybills()).toEqual([WAYBILL]);
  });

  it("shows on Home the 3 numbers opened most recently", async () => {
    await storeParcels(5);
    await launchApp({ url: "tiba://track/PARCEL0" });

    await pressButton("Go back");

    expect(listVisibleWaybills()).toEqual(["PARCEL0", "PARCEL4", "PARCEL3"]);
  });

  it("restores a deleted number on Undo", async () => {
    await storeParcel(WAYBILL, { label: "Keyboard" });
    await openTrackParcel();
    await pressButton("Delete Keyboard");

    await pressButton("Undo");

    expect(screen.getByText("Keyboard")).toBeOnTheScreen();
  });

  it("filters by whose turn it is", async () => {
    await storeParcels(2);
    await storeParcel(WAYBILL, { lastStatus: "305" });
    await openTrackParcel();

    await pressControl("radio", "Your turn 1");

    expect(listVisibleWaybills()).toEqual([WAYBILL]);
  });

  it.each(["keyb", "246 813"])("finds a parcel in a long list by %j", async (query) => {
    await storeParcels(10);
    await storeParcel(WAYBILL, { label: "Keyboard" });
    await openTrackParcel();

    await fillFields({ "Search name or number": query });

    expect(listVisibleWaybills()).toEqual([WAYBILL]);
  });
});

describe("automatic refresh", () => {
  it("marks a parcel that changed while the app was in the background", async () => {
    await storeParcel(WAYBILL, { lastStatus: "100" });
    await launchApp();
    await setAppState("background");
    stubShipment(WAYBILL, ["100", "305"]);

    await setAppState("active");

    expect(screen.getByText("New status")).toBeOnTheScreen();
  });

  it("clears the marker when the parcel is opened", async () => {
    await storeParcel(WAYBILL, { hasUnseenChange: true });
    await launchApp();

    await pressButton(new RegExp(WAYBILL));
    await pressButton("Go back");

    expect(screen.queryByText("New status")).toBeNull();
  });

  it("skips a parcel that has left customs", async () => {
    await storeParcel(WAYBILL, { lastStatus: "408" });

    await launchApp();

    expect(listRequests("get", "/tracking")).toEqual([]);
  });

  it.each([
    ["upstream-failure", 20],
    ["rate-limited", 3],
  ])("with 30 parcels answered as %s, sends %i requests", async (problemType, requestCount) => {
    mockApi.onGet(/tracking/).reply(...buildProblem(problemType));
    await storeParcels(30);

    await launchApp();

    expect(listRequests("get", "/tracking")).toHaveLength(requestCount);
  });
});
