import { expect, it } from "vitest";
import { createMockTrackingServer } from "../../../../dev/mocks/tracking/mockTrackingServer";
import { SAMPLE_WAYBILLS } from "../../../../dev/mocks/tracking/sampleWaybills";
import { buildTestServer, startMockService } from "./serverFixtures";

async function requestTracking(waybill, overrides) {
  const variables = await startMockService(createMockTrackingServer());
  const { server } = await buildTestServer(variables, overrides);
  return server.inject(`/tracking/${encodeURIComponent(waybill)}`);
}

it("sorts events oldest first", async () => {
  const response = await requestTracking(SAMPLE_WAYBILLS.assessed);

  expect(response.json().events.map((event) => event.statusCode)).toEqual(["100", "205", "401"]);
});

it.each([
  ["numbers", SAMPLE_WAYBILLS.assessed, 500_000, 400_000],
  ["strings", SAMPLE_WAYBILLS.reassessed, 132_000, 208_120],
])("sums duty and taxes sent as %s", async (_wireType, waybill, dutyAssessed, taxAssessed) => {
  const response = await requestTracking(waybill);

  expect(response.json().events.at(-1)).toMatchObject({ dutyAssessed, taxAssessed });
});

it("omits the recipient's and sender's names", async () => {
  const response = await requestTracking(SAMPLE_WAYBILLS.assessed);

  expect(Object.keys(response.json())).toEqual(["waybill", "carrier", "events", "customsValueUsd"]);
});

it("omits the amount of a consolidated bill", async () => {
  const response = await requestTracking(SAMPLE_WAYBILLS.releasedPaid);

  expect(Object.keys(response.json().events.at(-1))).toEqual([
    "waybill",
    "at",
    "office",
    "statusCode",
    "description",
  ]);
});

it("normalizes the waybill", async () => {
  const response = await requestTracking(" rr 246 813 576 cn");

  expect(response.json().waybill).toBe("RR246813576CN");
});

it.each([
  ["RR135792461CN", 404, "shipment-not-found"],
  ["AB1", 400, "invalid-request"],
  ["ABC123&admin=1", 400, "invalid-request"],
])("answers %s with %i %s", async (waybill, status, type) => {
  const response = await requestTracking(waybill);

  expect(response.json()).toMatchObject({ status, type });
});

it("forwards the message of a refusal", async () => {
  const response = await requestTracking(SAMPLE_WAYBILLS.refusal);

  expect(response.json()).toMatchObject({
    type: "upstream-refusal",
    detail: "Data kiriman ini sedang tidak dapat ditampilkan.",
  });
});

it("answers 504 at the upstream deadline", async () => {
  const response = await requestTracking(SAMPLE_WAYBILLS.timeout, { upstreamTimeoutMs: 50 });

  expect(response.json()).toMatchObject({ status: 504, type: "upstream-timeout" });
});

it("answers 503 when TRACKING_URL is unset", async () => {
  const { server } = await buildTestServer();

  const response = await server.inject("/tracking/EE314159268JP");

  expect(response.json()).toMatchObject({ status: 503, type: "service-not-configured" });
});
