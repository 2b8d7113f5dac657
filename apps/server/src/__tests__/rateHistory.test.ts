import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { createMockRateServer } from "../../../../dev/mocks/rates/mockRateServer";
import { renderRatePage } from "../../../../dev/mocks/rates/ratePage";
import { buildTestServer, startMockService } from "./serverFixtures";

/** Starts the API on the stand-in. A page that `getPageOverride` returns replaces the stand-in's. */
async function startHistoryApi(getPageOverride = () => undefined) {
  const mockService = createMockRateServer();
  mockService.server.addHook(
    "onSend",
    async (request, _reply, page) => getPageOverride(request.query.date) ?? page,
  );
  const { server } = await buildTestServer(await startMockService(mockService));
  return async (currency) => (await server.inject(`/rates/history?currency=${currency}`)).json();
}

beforeEach(() => vi.useFakeTimers({ now: new Date("2027-01-09T02:00:00Z"), toFake: ["Date"] }));
afterEach(() => vi.useRealTimers());

it("returns 12 weeks, oldest first", async () => {
  const fetchHistory = await startHistoryApi();

  const dates = (await fetchHistory("usd")).map((rate) => rate.validFrom);

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([12, "2026-10-21", "2027-01-06"]);
});

it("reads each past decree once", async () => {
  const getPageOverride = vi.fn();
  const fetchHistory = await startHistoryApi(getPageOverride);
  await Promise.all([fetchHistory("USD"), fetchHistory("EUR")]);

  vi.setSystemTime("2027-01-10T02:00Z");
  await fetchHistory("JPY");

  expect(getPageOverride.mock.calls.filter(([date]) => date)).toHaveLength(11);
});

it("lists a 14-day decree once", async () => {
  const page = renderRatePage({
    decreeNumber: "52/MK/EF.2/2026",
    validFrom: "2026-12-23",
    validTo: "2027-01-05",
    rows: [{ currency: "USD", quote: 15900, change: 0 }],
  });
  const fetchHistory = await startHistoryApi(
    (date) => ({ "2026-12-26": page, "2027-01-02": page })[date],
  );

  const dates = (await fetchHistory("USD")).map((rate) => rate.validFrom);

  expect(dates.slice(-3)).toEqual(["2026-12-16", "2026-12-23", "2027-01-06"]);
});

it("omits a week without a decree", async () => {
  const fetchHistory = await startHistoryApi((date) => ({ "2026-12-26": "<p></p>" })[date]);

  expect(await fetchHistory("USD")).toHaveLength(11);
});

it("answers 404 for an unlisted currency", async () => {
  const fetchHistory = await startHistoryApi();

  expect(await fetchHistory("VND")).toMatchObject({ status: 404, type: "record-not-found" });
});
