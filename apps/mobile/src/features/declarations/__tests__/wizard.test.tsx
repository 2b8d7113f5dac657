import { fireEventAsync, screen } from "@testing-library/react-native";
import {
  advanceTime,
  failStorageWrites,
  fillFields,
  launchApp,
  pressButton,
  pressControl,
} from "../../../../test/appDriver";
import { listRequests } from "../../../../test/mockApi";
import {
  confirmDeclaration,
  fillDevice,
  fillTravellerStep,
  openDevicesStep,
  openGoodsStep,
  pickDate,
} from "../../../../test/userActions";

beforeEach(() => launchApp());

async function resumeAfterRestart() {
  await launchApp();
  await pressButton("Customs Declaration");
  await pressButton("Continue");
}

async function addDevice(imei) {
  await pressButton("Add device");
  await fillDevice(imei);
  await pressButton("Done");
}

it("stores no draft until something is typed", async () => {
  await pressButton("Customs Declaration");
  await pressButton("New declaration");

  await pressButton("Go back");

  expect(screen.getByText("No declarations yet")).toBeOnTheScreen();
});

describe("with an invalid birth date", () => {
  beforeEach(async () => {
    await fillTravellerStep();
    await fillFields({ "Date of birth": "31021990" });
    await pressButton("Continue");
  });

  it("names the cause", () => {
    expect(screen.getByRole("alert")).toHaveTextContent(/This date doesn't exist/);
  });

  it("clears the error once it is corrected", async () => {
    await fillFields({ "Date of birth": "28021990" });

    expect(screen.queryByRole("alert")).toBeNull();
  });
});

it("advances one step on a double tap", async () => {
  await fillTravellerStep();

  await fireEventAsync.press(screen.getByRole("button", { name: "Continue" }));
  await advanceTime(120);
  await pressButton("Continue");

  expect(screen.getByText("Step 2 of 5 · Family")).toBeOnTheScreen();
});

it("requires an answer to both goods questions", async () => {
  await openGoodsStep();

  await pressButton("Continue");

  expect(screen.getAllByText("Answer Yes or No")).toHaveLength(2);
});

it("resumes an unfinished item after a restart", async () => {
  await openGoodsStep();
  await pressButton("Add item");
  await fillFields({ Description: "Headphones" });

  await resumeAfterRestart();

  expect(screen.getByText("Headphones")).toBeOnTheScreen();
});

it("removes only the chosen item", async () => {
  await openGoodsStep();
  for (const description of ["Gift one", "Gift two", "Gift three"]) {
    await pressButton("Add item");
    await fillFields({ Description: description, "Value per unit": "5" });
    await pressButton("Done");
  }

  await pressButton(/Gift two/);
  await pressButton("Remove");
  await resumeAfterRestart();

  expect(screen.getAllByText(/^Gift/).map((element) => element.props.children)).toEqual([
    "Gift one",
    "Gift three",
  ]);
});

it("steps backwards on the system's back action", async () => {
  await openGoodsStep();

  await fireEventAsync(screen.getByText("What are you bringing?"), "nativeDismissCancelled", {
    nativeEvent: { dismissCount: 1 },
  });
  await advanceTime();

  expect(screen.getByText("Step 2 of 5 · Family")).toBeOnTheScreen();
});

it("shows a failed autosave and keeps the input", async () => {
  await fillTravellerStep();
  failStorageWrites();

  await fillFields({ "Full name": "Siti Nur’aini" });

  expect(screen.getByText("Not saved")).toBeOnTheScreen();
  expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Siti Nur’aini");
});

describe("with one device", () => {
  beforeEach(async () => {
    await openDevicesStep();
    await addDevice("351234567890124");
  });

  it("refuses a second device with the same IMEI", async () => {
    await addDevice("35-123456-789012-4");

    expect(screen.getByText("Another device already has this IMEI")).toBeOnTheScreen();
  });

  it("clears an IMEI conflict when the other field is corrected", async () => {
    await pressButton(/Samsung/);
    await fillFields({ "IMEI 2 (optional)": "351234567890124" });
    await pressButton("Done");

    await fillFields({ "IMEI 1": "490154203237518" });

    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("points family members to Register IMEI at the device limit", async () => {
    await addDevice("490154203237518");

    expect(screen.getByText(/can add theirs under Register IMEI/)).toBeOnTheScreen();
  });
});

it("estimates the duty above the allowance on the review step", async () => {
  await confirmDeclaration();

  expect(screen.getByText("Rp 1,058,000")).toBeOnTheScreen();
});

it("sends nothing for an arrival more than 3 days ahead", async () => {
  await confirmDeclaration();
  await pressButton("Edit Traveller");
  await pressControl("radio", "Later");
  await pickDate(new Date(2027, 0, 14));
  await pressButton("Continue");
  await pressControl("checkbox", /I confirm/);

  await pressButton("Submit");

  expect(listRequests("post", "/declarations")).toEqual([]);
});

it("returns to step 1 when the arrival date has passed before Submit", async () => {
  await confirmDeclaration();
  jest.setSystemTime(new Date("2027-01-10T17:00:00Z"));

  await pressButton("Submit");

  expect(screen.getByText(/This date has passed in Indonesia/)).toBeOnTheScreen();
});
