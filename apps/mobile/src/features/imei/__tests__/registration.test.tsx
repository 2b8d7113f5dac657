import { screen } from "@testing-library/react-native";
import {
  advanceTime,
  fillFields,
  launchApp,
  pressButton,
  readRawStorage,
} from "../../../../test/appDriver";
import { buildProblem, deferResponse, listRequests, mockApi } from "../../../../test/mockApi";
import { fillRegistration } from "../../../../test/userActions";

beforeEach(() => {
  mockApi.onPost("/imei").reply(200, { state: "submitted", reference: "DEMO-1" });
  mockApi.onGet(/imei/).reply(200, { state: "registered", reference: "DEMO-1" });
});

it("files without a rate", async () => {
  mockApi.onGet("/rates").reply(...buildProblem("upstream-failure"));
  await launchApp();
  await fillRegistration();

  await pressButton("Submit");

  expect(screen.getByText("Submitted")).toBeOnTheScreen();
});

describe("a filled form", () => {
  beforeEach(async () => {
    await launchApp();
    await fillRegistration();
  });

  it("shows the cost at the airport and after leaving it", () => {
    expect(screen.getAllByText(/^Rp/).map((element) => element.props.children)).toEqual([
      "Rp\u00a01,058,000",
      "Rp\u00a02,826,000",
    ]);
  });

  it.each([
    [{ "IMEI 1": "351234567890125" }, "Invalid IMEI"],
    [{ "IMEI 1": "000000000000000" }, "Invalid IMEI"],
    [{ "IMEI 2 (optional)": "351234567890124" }, "IMEI 2 must differ from IMEI 1"],
  ])("refuses %j", async (fields, expectedError) => {
    await fillFields(fields);

    await pressButton("Submit");

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it("is not sent when it is edited during the health check", async () => {
    const sendHealthResponse = deferResponse(mockApi.onGet("/health"));
    await pressButton("Submit");

    await fillFields({ Model: "Galaxy S27" });
    sendHealthResponse([200, { status: "ok" }]);
    await advanceTime();

    expect(listRequests("post", "/imei")).toEqual([]);
  });

  describe("once submitted", () => {
    beforeEach(() => pressButton("Submit"));

    it("has sent the picked calendar date", () => {
      expect(JSON.parse(listRequests("post", "/imei")[0].data).arrivalDate).toBe("2027-01-11");
    });

    it("shows the QR code before the device is registered", () => {
      expect(screen.getByLabelText("QR code of the reference")).toBeOnTheScreen();
    });

    it("holds no IMEI in raw storage", async () => {
      expect(JSON.stringify(await readRawStorage())).not.toMatch(/123456 ?789012/);
    });

    it("becomes registered on Refresh", async () => {
      await pressButton("Refresh");

      expect(screen.getByText("Registered")).toBeOnTheScreen();
    });
  });
});
