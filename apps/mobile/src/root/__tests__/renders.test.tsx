import { screen } from "@testing-library/react-native";
import { fillFields, launchApp, pressButton, storeParcel } from "../../../test/appDriver";
import { mockApi } from "../../../test/mockApi";
import { fillTravellerStep, signInAs } from "../../../test/userActions";

/** React gives an element a new props object each time its parent component renders. */
function getRenderedProps(text) {
  return screen.getAllByText(text, { includeHiddenElements: true }).at(-1).props;
}

async function openDraftOverList() {
  await fillTravellerStep();
  await pressButton("Go back");
  await pressButton("Continue");
}

async function openDocumentList() {
  const document = {
    number: "AJU1",
    type: "import",
    submittedAt: "2027-01-08T01:00:00Z",
    status: "",
    history: [],
  };
  mockApi.onGet("/documents").reply(200, [document]);
  await pressButton("Document Status");
  await signInAs("first");
}

beforeEach(() => storeParcel("EE314159268JP", { label: "Running shoes" }));

it.each([
  ["Waybill or receipt number", "Running shoes", () => pressButton("Track Parcel")],
  ["Search currency or country", "US dollar", () => pressButton("Exchange Rates")],
  ["Search submission number", "AJU1", openDocumentList],
  ["Full name", "GA 875", openDraftOverList],
])("typing in %s does not re-render the row %s", async (fieldLabel, rowText, openScreen) => {
  await launchApp();
  await openScreen();
  const previousProps = getRenderedProps(rowText);

  await fillFields({ [fieldLabel]: "U" });

  expect(getRenderedProps(rowText) === previousProps).toBe(true);
});

it("shows saved parcels on Home before any request finishes", async () => {
  mockApi.reset();
  mockApi.onAny().reply(() => new Promise(() => undefined));

  await launchApp();

  expect(screen.getByText("Running shoes")).toBeOnTheScreen();
});
