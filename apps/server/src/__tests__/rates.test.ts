import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { renderRatePage } from "../../../../dev/mocks/rates/ratePage";
import { buildTestServer, startFakeUpstream } from "./serverFixtures";

const CURRENT_DECREE = {
  decreeNumber: "1/MK/EF.2/2027",
  validFrom: "2027-01-06",
  validTo: "2027-01-12",
  rows: [
    { currency: "USD", quote: 16000, change: -25 },
    { currency: "JPY", quote: 11502.49, change: 12.5 },
  ],
};

async function startRateApi() {
  const getPage = vi.fn(() => renderRatePage(CURRENT_DECREE));
  const { server } = await buildTestServer({ RATES_URL: await startFakeUpstream(() => getPage()) });
  const fetchRates = async () => (await server.inject("/rates")).json();
  return { getPage, fetchRates };
}

beforeEach(() => vi.useFakeTimers({ now: new Date("2027-01-09T02:00:00Z"), toFake: ["Date"] }));
afterEach(() => vi.useRealTimers());

it("reads a rate with its change, period and decree", async () => {
  const { fetchRates } = await startRateApi();

  expect((await fetchRates())[0]).toEqual({
    currency: "USD",
    ratePerUnit: 16000,
    changePerUnit: -25,
    validFrom: "2027-01-06",
    validTo: "2027-01-12",
    decree: "KMK 1/MK/EF.2/2027",
    fetchedAt: "2027-01-09T02:00:00.000Z",
  });
});

it("converts JPY from per 100 to per 1", async () => {
  const { fetchRates } = await startRateApi();

  expect((await fetchRates())[1]).toMatchObject({ ratePerUnit: 115.0249, changePerUnit: 0.125 });
});

it("shares one upstream call between concurrent requests", async () => {
  const { getPage, fetchRates } = await startRateApi();

  await Promise.all(Array.from({ length: 50 }, fetchRates));

  expect(getPage).toHaveBeenCalledTimes(1);
});

it.each([
  ["2027-01-09T02:00Z", "2027-01-09T02:59Z", 1],
  ["2027-01-09T02:00Z", "2027-01-09T03:01Z", 2],
  ["2027-01-13T02:00Z", "2027-01-13T02:04Z", 1],
  ["2027-01-13T02:00Z", "2027-01-13T02:06Z", 2],
])("requests at %s and %s make %i upstream calls", async (firstTime, secondTime, callCount) => {
  const { getPage, fetchRates } = await startRateApi();
  vi.setSystemTime(firstTime);
  await fetchRates();

  vi.setSystemTime(secondTime);
  await fetchRates();

  expect(getPage).toHaveBeenCalledTimes(callCount);
});

it.each([
  ["an error status", () => Promise.reject(new Error("Simulated failure"))],
  ["an unparseable page", () => "<h1>Sedang pemeliharaan</h1>"],
  [
    "a figure in another notation",
    () => renderRatePage(CURRENT_DECREE).replace("16.000,00", "16,000"),
  ],
  [
    "a mistyped year",
    () => renderRatePage({ ...CURRENT_DECREE, validFrom: "2028-01-06", validTo: "2028-01-12" }),
  ],
  ["an older decree", () => renderRatePage({ ...CURRENT_DECREE, validFrom: "2026-12-30" })],
])("serves the last good table after %s", async (_fault, renderFaultyPage) => {
  const { getPage, fetchRates } = await startRateApi();
  const expectedRates = await fetchRates();

  getPage.mockImplementation(renderFaultyPage);
  vi.setSystemTime("2027-01-10T02:00Z");

  expect(await fetchRates()).toEqual(expectedRates);
});

it("answers 502 when no table has been read yet", async () => {
  const { getPage, fetchRates } = await startRateApi();
  getPage.mockReturnValue("<h1>Sedang pemeliharaan</h1>");

  expect(await fetchRates()).toMatchObject({ status: 502, type: "upstream-failure" });
});
