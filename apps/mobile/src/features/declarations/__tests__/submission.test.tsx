import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Brightness from "expo-brightness";
import {
  advanceTime,
  failStorageWrites,
  launchApp,
  pressButton,
  pressControl,
  readRawStorage,
  setConnectivity,
} from "../../../../test/appDriver";
import { buildProblem, deferResponse, listRequests, mockApi } from "../../../../test/mockApi";
import { confirmDeclaration } from "../../../../test/userActions";

const REJECTION = [
  200,
  { state: "rejected", reference: null, rejectReason: "Paspor tidak dikenal" },
];

function listSentBodies() {
  return listRequests("post", "/declarations").map(({ data }) => JSON.parse(data));
}

async function submitWithResponse(response) {
  mockApi.onPost("/declarations").reply(...response);
  await pressButton("Submit");
}

async function reopenAfterRestart(options) {
  await launchApp(options);
  await pressButton("Customs Declaration");
  await pressButton(/Arrives/);
}

beforeEach(async () => {
  mockApi.onPost("/declarations").reply(200, { state: "accepted", reference: "DEMO-K7QM2X" });
  await launchApp();
  await confirmDeclaration();
});

it("submits once on a double tap", async () => {
  const button = screen.getByRole("button", { name: "Submit" });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();

  expect(listSentBodies()).toHaveLength(1);
});

it("sends nothing on reconnecting after an offline Submit", async () => {
  await setConnectivity(false);
  await pressButton("Submit");

  await setConnectivity(true);
  await advanceTime(60_000);

  expect([...listRequests("get", "/health"), ...listSentBodies()]).toEqual([]);
});

it("sends nothing when the submitted state cannot be stored first", async () => {
  mockApi.onGet("/health").reply(() => {
    failStorageWrites();
    return [200, { status: "ok" }];
  });

  await pressButton("Submit");

  expect(listSentBodies()).toEqual([]);
});

it("asks to submit when online behind a Wi-Fi login page", async () => {
  mockApi.onGet("/health").reply(200, "<h1>Airport Wi-Fi</h1>");

  await pressButton("Submit");

  expect(screen.getByRole("alert")).toHaveTextContent(/Submit when online/);
});

it.each([
  ["invalid-request", "Draft"],
  ["rate-limited", "Draft"],
  ["service-not-configured", "Draft"],
  ["upstream-timeout", "Not confirmed yet"],
  ["upstream-failure", "Not confirmed yet"],
  ["upstream-rate-limited", "Not confirmed yet"],
  ["submission-in-progress", "Not confirmed yet"],
])("after %s on the first attempt, reads %s", async (problemType, expectedState) => {
  await submitWithResponse(buildProblem(problemType));

  await reopenAfterRestart();

  expect(screen.getByText(expectedState)).toBeOnTheScreen();
});

it("uses a new id after a rejection is edited", async () => {
  await submitWithResponse(REJECTION);

  await pressButton("Edit");
  await pressControl("checkbox", /I confirm/);
  await pressButton("Submit");

  expect(new Set(listSentBodies().map((body) => body.id)).size).toBe(2);
});

describe("after a lost response and a restart", () => {
  beforeEach(async () => {
    await submitWithResponse(buildProblem("upstream-failure"));
    await reopenAfterRestart();
  });

  it("sends the identical record on each retry", async () => {
    await pressButton("Retry");
    await pressButton("Retry");

    const [firstBody, ...retryBodies] = listSentBodies();
    expect(retryBodies).toEqual([firstBody, firstBody]);
  });

  it("does not ask for the state while a retry is in flight", async () => {
    const sendResponse = deferResponse(mockApi.onPost("/declarations"));
    await pressButton("Retry");
    await pressButton("Go back");
    await pressButton(/Arrives/);

    await pressButton("Refresh");
    sendResponse(REJECTION);
    await advanceTime();

    expect(listRequests("get", "/declarations")).toEqual([]);
  });

  it("stays unconfirmed when a retry is rate limited", async () => {
    mockApi.onPost("/declarations").reply(...buildProblem("rate-limited"));

    await pressButton("Retry");

    expect(screen.getByText("Not confirmed yet")).toBeOnTheScreen();
  });

  it.each([
    ["our not-found problem", "Draft", buildProblem("record-not-found")],
    ["a proxy's 404", "Not confirmed yet", [404, "Not Found"]],
    ["a rejection", "Rejected", REJECTION],
  ])("when Refresh gets %s, reads %s", async (_description, expectedState, response) => {
    mockApi.onGet(/declarations/).reply(...response);

    await pressButton("Refresh");

    expect(screen.getByText(expectedState)).toBeOnTheScreen();
  });
});

describe("once accepted", () => {
  beforeEach(() => pressButton("Submit"));

  it("has sent the normalized record", () => {
    expect(listSentBodies()).toEqual([
      {
        id: expect.any(String),
        passportNo: "X1234567",
        fullName: "Sumarni",
        nationality: "ID",
        birthDate: "1990-08-17",
        flightNo: "GA875",
        arrivalDate: "2027-01-10",
        familyCount: 0,
        restrictedGoods: false,
        cashOverLimit: false,
        items: [{ description: "Leather handbag", quantity: 1, value: 799, currency: "USD" }],
        devices: [],
      },
    ]);
  });

  it("holds no passport number or name in raw storage", async () => {
    expect(JSON.stringify(await readRawStorage())).not.toMatch(/x ?1234567|Sumarni/i);
  });

  it("shows the QR code offline after a restart", async () => {
    await reopenAfterRestart({ isOnline: false });

    expect(screen.getByLabelText("QR code of the reference")).toBeOnTheScreen();
  });

  it("raises the screen brightness", () => {
    expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(1);
  });

  it("masks the passport number", () => {
    expect(screen.getByText("X••••567")).toBeOnTheScreen();
  });

  it("reveals the passport number on a tap", async () => {
    await pressButton("Show passport number");

    expect(screen.getByText("X1234567")).toBeOnTheScreen();
  });

  it("copies the traveller's details to a new draft", async () => {
    await pressButton(/Copy to a new draft/);

    expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Sumarni");
  });
});
