import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { TEST_LOGIN } from "../../../../../../dev/testLogins";
import {
  advanceTime,
  fillFields,
  launchApp,
  pressButton,
  pressControl,
  readRawStorage,
  setAppState,
} from "../../../../test/appDriver";
import { buildProblem, deferResponse, listRequests, mockApi } from "../../../../test/mockApi";
import { signInAs } from "../../../../test/userActions";

const FORMATTED_NUMBER = "040320-123456-20270108-000214";

function buildDocument(overrides) {
  const at = "2027-01-08T01:00:00.000Z";
  const status = { status: "Pemeriksaan Dokumen", statusCode: "400" };
  return {
    number: "04032012345620270108000214",
    type: "import",
    submittedAt: at,
    ...status,
    history: [{ at, ...status, note: "Lampirkan invoice" }],
    ...overrides,
  };
}

async function openDocuments() {
  await launchApp();
  await pressButton("Document Status");
}

async function returnToForegroundAt(time) {
  await setAppState("background");
  jest.setSystemTime(new Date(time));
  await setAppState("active");
}

beforeEach(async () => {
  mockApi
    .onGet("/documents")
    .reply(200, [
      buildDocument(),
      buildDocument({ number: "CK5-77", status: "Menunggu pita", statusCode: "999" }),
    ]);
  await openDocuments();
});

it("shows a refused sign-in as a form error", async () => {
  mockApi
    .onPost("/auth/login")
    .reply(...buildProblem("invalid-credentials", "Invalid user credentials"));
  await fillFields({ Username: "broker", Password: "wrong" });

  await pressButton("Sign in");

  expect(screen.getByRole("alert")).toHaveTextContent(/Invalid user credentials/);
});

it("keeps the session when the device clock is a day ahead", async () => {
  await signInAs("first", new Date("2027-01-08T20:00:00Z"));

  await returnToForegroundAt("2027-01-09T20:59:00Z");

  expect(screen.getByText("PT first")).toBeOnTheScreen();
});

it.each([
  ["documents", [200, [buildDocument()]]],
  ["a 401", buildProblem("unauthorized")],
])("discards %s from a session that has ended", async (_description, response) => {
  const sendResponse = deferResponse(mockApi.onGet("/documents"));
  await signInAs("first");
  await pressButton("Sign out");
  mockApi.onGet("/documents").reply(200, []);
  await signInAs("first");

  sendResponse(response);
  await advanceTime();

  expect(screen.getByText("0 documents")).toBeOnTheScreen();
});

describe("when signed in", () => {
  beforeEach(() => signInAs("first"));

  it("requests imports of the last 30 days by default", () => {
    expect(listRequests("get", "/documents")[0].params).toEqual({
      type: "import",
      from: "2026-12-12",
      to: "2027-01-10",
    });
  });

  it("requests the chosen type and date preset", async () => {
    await pressControl("radio", "Excise");
    await pressButton(/12 Dec 2026/);
    await pressControl("radio", "7 days");
    await pressButton("Apply");

    expect(listRequests("get", "/documents").at(-1).params).toEqual({
      type: "excise",
      from: "2027-01-04",
      to: "2027-01-10",
    });
  });

  it.each(["Document check", "Menunggu pita"])("labels a status as %s", (label) => {
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it("finds a document by part of its formatted number", async () => {
    await fillFields({ "Search submission number": "0108-000214" });

    expect(screen.getByText("1 document")).toBeOnTheScreen();
  });

  it("keeps the list, with its time, during an outage", async () => {
    mockApi.onGet("/documents").reply(...buildProblem("upstream-failure"));

    await returnToForegroundAt("2027-01-09T20:30:00Z");

    expect(screen.getByText(/Last checked 10 Jan, 03:00 WIB/)).toBeOnTheScreen();
    expect(screen.getByText(FORMATTED_NUMBER)).toBeOnTheScreen();
  });

  it("keeps the token, the password and the documents out of AsyncStorage", async () => {
    expect(JSON.stringify(await readRawStorage())).not.toMatch(
      new RegExp(`token-first|${TEST_LOGIN.password}|000214`),
    );
  });

  it("keeps the session after a restart", async () => {
    await openDocuments();

    expect(screen.getByText("PT first")).toBeOnTheScreen();
  });

  it("deletes a token that survived a reinstall", async () => {
    await AsyncStorage.clear();

    await launchApp();

    expect(await SecureStore.getItemAsync("accessToken")).toBeNull();
  });

  it("deletes the token on Sign out", async () => {
    await pressButton("Sign out");

    expect(await SecureStore.getItemAsync("accessToken")).toBeNull();
  });

  it.each(["first", "second"])(
    "shows no cached document to account %s after Sign out",
    async (userId) => {
      await pressButton("Sign out");
      deferResponse(mockApi.onGet("/documents"));

      await signInAs(userId);

      expect(screen.queryByText(FORMATTED_NUMBER)).toBeNull();
    },
  );

  it("returns to Sign in with a reason when the token has expired", async () => {
    await returnToForegroundAt("2027-01-09T21:01:00Z");

    expect(screen.getByRole("alert")).toHaveTextContent(/Your session has ended/);
  });

  it.each([
    ["first", "Document Detail"],
    ["second", "Document Status"],
  ])("after a 401 on a document, takes account %s to %s", async (userId, expectedTitle) => {
    mockApi.onGet(/documents\//).replyOnce(...buildProblem("unauthorized"));
    await pressButton(new RegExp(FORMATTED_NUMBER));

    await signInAs(userId);

    expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
  });
});
