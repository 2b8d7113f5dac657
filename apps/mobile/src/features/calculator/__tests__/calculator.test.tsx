import { screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { fillFields, launchApp, pressButton, pressControl } from "../../../../test/appDriver";
import { buildProblem, buildRates, mockApi } from "../../../../test/mockApi";
import { calculateFootwearDuty } from "../../../../test/userActions";

async function openCalculator(options) {
  await launchApp(options);
  await pressButton("Duty Calculator");
}

it.each([
  ["100", "Rp 310,000"],
  ["2.50", /A parcel worth up to USD 3 is exempt from duty/],
  ["1,500.01", /worth USD 1,500.01, above the USD 1,500 limit/],
  ["1.500", /Do you mean 1500 or 1.5\?/],
  ["0.014", "Use at most 2 decimals"],
  ["0", "Enter an amount above 0"],
  ["€100", "This amount has another currency's symbol"],
])("answers the goods value %j with %s", async (value, expectedText) => {
  await openCalculator();
  await fillFields({ "Goods value": value });

  await pressButton("Calculate");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("clears a currency symbol error when that currency is chosen", async () => {
  await openCalculator();
  await fillFields({ "Goods value": "€50" });
  await pressButton("Calculate");

  await pressButton("Currency: USD");
  await pressControl("radio", /EUR/);

  expect(screen.queryByRole("alert")).toBeNull();
});

it("fills the default insurance on request", async () => {
  await openCalculator();
  await fillFields({ "Goods value": "100", Freight: "10" });

  await pressButton("Use 0.5%");

  expect(screen.getByLabelText("Insurance")).toHaveDisplayValue("0.55");
});

it("adds carrier fees to the total cost", async () => {
  await openCalculator();
  await pressButton(/Carrier fees/);
  await fillFields({ "Goods value": "100", "Carrier fees": "35,000" });

  await pressButton("Calculate");

  expect(screen.getByText("Rp 1,945,000")).toBeOnTheScreen();
});

it("remembers the last category after a restart", async () => {
  await launchApp();
  await calculateFootwearDuty();

  await openCalculator();

  expect(screen.getByRole("button", { name: "Goods category: Footwear" })).toBeOnTheScreen();
});

it("suggests general goods when no category matches", async () => {
  await openCalculator();
  await pressButton(/^Goods category/);

  await fillFields({ "Search categories": "drone" });

  expect(screen.getByRole("radio")).toHaveTextContent(/General goods/);
});

it("shares the inputs, figures, rate date and disclaimer", async () => {
  const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({});
  await launchApp();
  await calculateFootwearDuty();

  await pressButton("Share result");

  expect(shareSpy.mock.lastCall[0].message).toMatch(
    /Footwear: USD\s100.*Total duty and taxes: Rp\s792,000.*valid 6–12 Jan 2027.*not binding/s,
  );
});

describe("without current rates", () => {
  it("is disabled offline with no cache", async () => {
    await openCalculator({ isOnline: false });

    expect(screen.getByText("Connect once to get started")).toBeOnTheScreen();
  });

  it("is enabled by Retry after a server failure", async () => {
    mockApi.onGet("/rates").reply(...buildProblem("upstream-failure"));
    await openCalculator();
    mockApi.onGet("/rates").reply(200, buildRates());

    await pressButton("Retry");

    expect(screen.getByRole("button", { name: "Calculate" })).toBeOnTheScreen();
  });

  it("warns on the result after a month offline", async () => {
    await launchApp();
    jest.setSystemTime(new Date("2027-02-10T00:00:00Z"));
    await launchApp({ isOnline: false });

    await calculateFootwearDuty();

    expect(screen.getByText(/rate may be outdated\. It dates from 6 Jan 2027/)).toBeOnTheScreen();
  });
});

describe("a saved estimate after the rate has changed", () => {
  beforeEach(async () => {
    await launchApp();
    await calculateFootwearDuty();
    await pressButton("Save");
    mockApi.onGet("/rates").reply(200, buildRates({ ratePerUnit: 20000 }));
    await openCalculator();
    await pressButton("Saved estimates");
    await pressButton(/Rp 792,000/);
  });

  it("keeps its figures", () => {
    expect(screen.getByText("Rp 2,552,000")).toBeOnTheScreen();
  });

  it("can be recalculated", async () => {
    await pressButton(/Recalculate/);

    expect(screen.getByText("Rp 991,000")).toBeOnTheScreen();
  });

  it("can be named", async () => {
    await pressButton("Add a name");
    await fillFields({ Name: " Running shoes " });
    await pressButton("Save");

    expect(screen.getByRole("heading", { name: "Running shoes" })).toBeOnTheScreen();
  });

  it("can be deleted", async () => {
    await pressButton("Delete");

    expect(screen.getByText("No saved estimates")).toBeOnTheScreen();
  });
});
