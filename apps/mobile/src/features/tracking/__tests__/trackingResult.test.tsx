import { screen } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import { Share } from "react-native";
import { launchApp, pressButton, storeParcel } from "../../../../test/appDriver";
import { buildProblem, mockApi, stubShipment } from "../../../../test/mockApi";

const WAYBILL = "EE314159268JP";
const TRACKING_PATH = `/tracking/${WAYBILL}`;

function openResult(options) {
  return launchApp({ url: `tiba://track/${WAYBILL.toLowerCase()}`, ...options });
}

async function cacheTimeline() {
  stubShipment(WAYBILL, ["100", "305"]);
  await storeParcel(WAYBILL);
  await openResult();
}

it.each([
  [
    ["100", "305"],
    /Your turn, 3 days so far\. Send the invoice and proof of payment to Pos Indonesia/,
  ],
  [["100", "305"], "Proof of payment"],
  [["100"], "6 Jan, 10:00 WIB · Pasar Baru · 100"],
  [["100"], "Not assessed yet"],
  [["100", "401"], "Rp 900,000"],
  [["401", "403"], "Exempt from duty and tax."],
  [["401", "402"], "Amount unknown"],
  [["100", "919"], "Clearance has stopped"],
  [["100", "777"], /Tiba has no explanation for this status/],
])("shows for codes %j: %s", async (statusCodes, expectedText) => {
  stubShipment(WAYBILL, statusCodes);

  await openResult();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("reveals the authority's wording when a row is tapped", async () => {
  stubShipment(WAYBILL, ["100", "205"]);
  await openResult();

  await pressButton(/Documents received/);

  expect(screen.getByText(/URAIAN 100/)).toBeOnTheScreen();
});

it.each([
  [
    "our not-found problem",
    buildProblem("shipment-not-found"),
    "No shipment found for this number",
  ],
  ["a proxy's 404", [404, "<h1>Not Found</h1>"], "Can't reach Tiba"],
  ["a Wi-Fi login page", [200, "<h1>Welcome</h1>"], "Can't reach Tiba"],
  ["a refusal", buildProblem("upstream-refusal", "Akses dibatasi"), "Akses dibatasi"],
])("explains %s", async (_description, response, expectedText) => {
  mockApi.onGet(TRACKING_PATH).reply(...response);

  await openResult();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("loads the timeline on Retry after a timeout", async () => {
  mockApi.onGet(TRACKING_PATH).timeout();
  await openResult();
  stubShipment(WAYBILL, ["100"]);

  await pressButton("Retry");

  expect(screen.getByText("Timeline")).toBeOnTheScreen();
});

it("offers the official page when the service is not connected", async () => {
  mockApi.onGet(TRACKING_PATH).reply(...buildProblem("service-not-configured"));
  await openResult();

  await pressButton("Open the official page");

  expect(Linking.openURL).toHaveBeenCalledWith("https://www.beacukai.go.id/barangkiriman");
});

it("shows the time of the cached timeline when offline", async () => {
  await cacheTimeline();

  await openResult({ isOnline: false });

  expect(screen.getByText("You're offline. Last checked 10 Jan, 03:00 WIB.")).toBeOnTheScreen();
});

it("keeps the cached timeline after a later 404", async () => {
  await cacheTimeline();
  mockApi.onGet(TRACKING_PATH).reply(...buildProblem("shipment-not-found"));

  await openResult();

  expect(screen.getByText("Timeline")).toBeOnTheScreen();
});

describe("8 days after the last lookup", () => {
  beforeEach(async () => {
    await cacheTimeline();
    jest.setSystemTime(new Date("2027-01-17T20:00:00Z"));
  });

  it("has deleted the timeline", async () => {
    await openResult({ isOnline: false });

    expect(screen.queryByText("Timeline")).toBeNull();
  });

  it("still shows the last status on Home", async () => {
    await launchApp({ isOnline: false });

    expect(screen.getByText("Papers needed")).toBeOnTheScreen();
  });
});

it("shares the status as text", async () => {
  const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({});
  stubShipment(WAYBILL, ["401"]);
  await openResult();

  await pressButton("Share status");

  expect(shareSpy.mock.lastCall[0].message.split("\n")).toEqual([
    "EE314159268JP · Pos Indonesia",
    "Duty and tax assessed (6 Jan, 10:00 WIB)",
    "Official assessment: Rp\u00a0900,000",
    "tiba://track/EE314159268JP",
  ]);
});
