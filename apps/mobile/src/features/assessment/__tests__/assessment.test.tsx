import { screen } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import { Share } from "react-native";
import {
  fillFields,
  launchApp,
  pressButton,
  pressControl,
  readRawStorage,
  storeParcel,
} from "../../../../test/appDriver";
import { buildProblem, buildShipment, mockApi, stubShipment } from "../../../../test/mockApi";
import { calculateFootwearDuty } from "../../../../test/userActions";

const WAYBILL = "EE314159268JP";
const RESULT_URL = `tiba://track/${WAYBILL}`;

async function attachEstimate(statusCodes) {
  stubShipment(WAYBILL, statusCodes);
  await launchApp();
  await calculateFootwearDuty();
  await pressButton(/Attach to a parcel/);
  await pressButton(new RegExp(WAYBILL));
}

beforeEach(() => storeParcel(WAYBILL));

it("shows the expected cost as a simulation before assessment", async () => {
  await attachEstimate(["100"]);

  expect(screen.getByText("Expected cost Rp 792,000 (a simulation)")).toBeOnTheScreen();
});

it("attaches a saved estimate from Tracking Result", async () => {
  stubShipment(WAYBILL, ["401"]);
  await launchApp();
  await calculateFootwearDuty();
  await pressButton("Save");
  await launchApp({ url: RESULT_URL });

  await pressButton("Attach estimate");
  await pressControl("radio", /Footwear/);

  expect(screen.getByText("Rp 108,000 above your estimate")).toBeOnTheScreen();
});

it("deletes a deleted parcel's attachment at the next launch", async () => {
  await attachEstimate(["100"]);
  await pressButton("Remove from saved numbers");

  await launchApp();

  expect(Object.keys(await readRawStorage()).join()).not.toContain("attachments");
});

describe("a bill above the estimate", () => {
  beforeEach(async () => {
    await attachEstimate(["100", "205", "401"]);
    await pressButton("See why");
  });

  it.each(["It may be valued at about USD 125 with freight", "You can object until 8 Mar 2027."])(
    "says: %s",
    (expectedText) => {
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it("shares an Indonesian message with the waybill and the figures", async () => {
    const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({});

    await pressButton("Share message to carrier");

    expect(shareSpy.mock.lastCall[0].message).toMatch(
      /nomor resi EE314159268JP.*tagihan Rp\s900\.000.*perkiraan saya Rp\s792\.000/s,
    );
  });
});

describe("a payment request for Rp 950,000 on a parcel last seen assessed", () => {
  const assessedResponse = [200, buildShipment(WAYBILL, ["401"])];

  async function checkRequest(methodName, response) {
    stubShipment(WAYBILL, ["401"]);
    await launchApp({ url: RESULT_URL });
    mockApi.onGet(`/tracking/${WAYBILL}`).reply(...response);
    await pressButton(/Check the request/);
    await fillFields({ "Amount requested": "950,000" });
    await pressControl("radio", methodName);
    await pressButton("Check");
  }

  it.each([
    ["Do not pay", /Personal account/, assessedResponse],
    ["Rp 50,000 more than the Rp 900,000 assessment", /carrier's invoice/, assessedResponse],
    ["We cannot tell", /Billing code/, buildProblem("upstream-timeout")],
    ["We cannot tell", /Billing code/, buildProblem("service-not-configured")],
    ["Customs shows no bill yet", /Billing code/, buildProblem("shipment-not-found")],
  ])("says %s for %s and the response %p", async (expectedVerdict, methodName, response) => {
    await checkRequest(methodName, response);

    expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
  });

  it("offers the call to the contact centre", async () => {
    await checkRequest(/Billing code/, assessedResponse);

    await pressButton("Call the contact centre");

    expect(Linking.openURL).toHaveBeenCalledWith("tel:1500225");
  });
});
