import { screen } from "@testing-library/react-native";
import { fillFields, launchApp, pressButton } from "../../../../test/appDriver";
import { buildProblem, buildRates, mockApi } from "../../../../test/mockApi";

async function openRates() {
  await launchApp();
  await pressButton("Exchange Rates");
}

function listVisibleCurrencies() {
  return screen.getAllByText(/^[A-Z]{3}$/).map((element) => element.props.children);
}

it("quotes JPY per 100", async () => {
  await openRates();

  expect(screen.getByRole("button", { name: /JPY/ })).toHaveTextContent(/per 100Rp 11,502.49/);
});

it.each([
  ["jpy", "JPY"],
  ["Jepang", "JPY"],
  ["dolar", "USD"],
  ["germany", "EUR"],
])("finds %j as %s", async (query, currency) => {
  await openRates();

  await fillFields({ "Search currency or country": query });

  expect(listVisibleCurrencies()).toEqual([currency]);
});

it.each([
  ["a failed refresh", buildProblem("upstream-failure")],
  ["an older table", [200, buildRates({ validFrom: "2026-12-30" })]],
])("keeps the cache after a restart and %s", async (_description, response) => {
  await launchApp();
  mockApi.onGet("/rates").reply(...response);

  await openRates();

  expect(screen.getByText("Customs rates as of 6 Jan 2027")).toBeOnTheScreen();
});

describe("the EUR converter, while the history request fails", () => {
  beforeEach(async () => {
    await openRates();
    await pressButton(/EUR/);
  });

  it.each([
    ["Amount", "12,50", "In rupiah", "212,500"],
    ["In rupiah", "Rp 1.700.000", "Amount", "100"],
  ])("converts %s %j", async (sourceLabel, text, targetLabel, expectedText) => {
    await fillFields({ [sourceLabel]: text });

    expect(screen.getByLabelText(targetLabel)).toHaveDisplayValue(expectedText);
  });

  it("passes its amount and currency to the calculator", async () => {
    await fillFields({ Amount: "100" });

    await pressButton("Estimate duty on this amount");
    await pressButton("Calculate");

    expect(screen.getByText("Rp 1,700,000")).toBeOnTheScreen();
  });

  it("keeps a favourite after a restart", async () => {
    await pressButton("Add to favourites");

    await openRates();
    await pressButton(/EUR/);

    expect(screen.getByRole("button", { name: "Remove from favourites" })).toBeOnTheScreen();
  });
});
