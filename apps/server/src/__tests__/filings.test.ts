import { expect, it } from "vitest";
import { createMockFilingServer } from "../../../../dev/mocks/filings/mockFilingServer";
import {
  SAMPLE_DECLARATION,
  SAMPLE_DEVICE,
  SAMPLE_FLIGHTS,
  SAMPLE_REGISTRATION,
} from "../../../../dev/mocks/filings/sampleFilings";
import { buildTestServer, startFakeUpstream, startMockService } from "./serverFixtures";

const RECORD_ID = "7b0c9c1e-5f0a-4d52-9a55-0d6f4f3f8a11";
const OTHER_RECORD_ID = "0e1d2c3b-4a59-4687-8796-a5b4c3d2e1f0";

async function startFilingApi() {
  const mockService = createMockFilingServer();
  const { server } = await buildTestServer(await startMockService(mockService));
  return { server, declarationsById: mockService.declarationsById };
}

async function postDeclaration(server, overrides = {}) {
  const body = { id: RECORD_ID, ...SAMPLE_DECLARATION, ...overrides };
  return (await server.inject({ method: "POST", url: "/declarations", body })).json();
}

async function postRegistration(server, overrides = {}) {
  const body = { id: RECORD_ID, ...SAMPLE_REGISTRATION, ...overrides };
  return (await server.inject({ method: "POST", url: "/imei", body })).json();
}

it("answers with only the state and the reference", async () => {
  const { server } = await startFilingApi();

  expect(await postDeclaration(server)).toEqual({
    state: "accepted",
    reference: expect.stringMatching(/^DEMO-/),
  });
});

it("forwards the reason of a rejection", async () => {
  const { server } = await startFilingApi();

  expect(await postDeclaration(server, { flightNo: SAMPLE_FLIGHTS.rejected })).toMatchObject({
    state: "rejected",
    rejectReason: "Nomor penerbangan tidak dikenali.",
  });
});

it("creates one upstream record for a lost response and two retries", async () => {
  const { server, declarationsById } = await startFilingApi();
  const overrides = { flightNo: SAMPLE_FLIGHTS.firstResponseLost };

  const responses = [
    await postDeclaration(server, overrides),
    await postDeclaration(server, overrides),
    await postDeclaration(server, overrides),
  ];

  const upstreamResult = declarationsById.get(RECORD_ID);
  expect(declarationsById.size).toBe(1);
  expect(responses).toMatchObject([{ type: "upstream-failure" }, upstreamResult, upstreamResult]);
});

it("reports a registration as registered on refresh", async () => {
  const { server } = await startFilingApi();
  const { reference } = await postRegistration(server);

  const response = await server.inject(`/imei/${RECORD_ID}`);

  expect(response.json()).toEqual({ state: "registered", reference });
});

it("reports a second registration of one IMEI as rejected", async () => {
  const { server } = await startFilingApi();
  await postRegistration(server);

  expect(await postRegistration(server, { id: OTHER_RECORD_ID })).toMatchObject({
    state: "rejected",
  });
});

it("answers record-not-found for an unknown id", async () => {
  const { server } = await startFilingApi();

  const response = await server.inject(`/declarations/${RECORD_ID}`);

  expect(response.json().type).toBe("record-not-found");
});

it.each([
  ["restrictedGoods", { restrictedGoods: null }],
  ["familyCount", { familyCount: 21 }],
  ["fullName", { fullName: "A".repeat(101) }],
  ["items", { items: Array(51).fill(SAMPLE_DECLARATION.items[0]) }],
  ["devices/0/imei1", { devices: [{ ...SAMPLE_DEVICE, imei1: "351234567890125" }] }],
  ["devices/0/imei2", { devices: [{ ...SAMPLE_DEVICE, imei2: "35 123456 789012 4" }] }],
  ["devices/0/value", { devices: [{ ...SAMPLE_DEVICE, value: 1.005 }] }],
  ["devices/1/imei1", { devices: [SAMPLE_DEVICE, SAMPLE_DEVICE] }],
  ["maxDeviceCount=2", { devices: [SAMPLE_DEVICE, SAMPLE_DEVICE, SAMPLE_DEVICE] }],
])("refuses an invalid declaration and names %s", async (expectedDetail, overrides) => {
  const { server } = await startFilingApi();

  expect(await postDeclaration(server, overrides)).toMatchObject({
    type: "invalid-request",
    detail: expect.stringContaining(expectedDetail),
  });
});

it.each([
  [409, { type: "submission-in-progress" }],
  [422, { state: "rejected", rejectReason: "Paspor tidak dikenal" }],
  [401, { type: "upstream-failure" }],
])("maps upstream status %i to %j", async (statusCode, expectedBody) => {
  const origin = await startFakeUpstream((_request, reply) =>
    reply.code(statusCode).send({ message: "Paspor tidak dikenal" }),
  );
  const { server } = await buildTestServer({ DECLARATIONS_URL: origin });

  expect(await postDeclaration(server)).toMatchObject(expectedBody);
});

it("treats a gateway's HTML 404 as a failure", async () => {
  const origin = await startFakeUpstream((_request, reply) =>
    reply.code(404).send("<h1>Not Found</h1>"),
  );
  const { server } = await buildTestServer({ DECLARATIONS_URL: origin });

  const response = await server.inject(`/declarations/${RECORD_ID}`);

  expect(response.json().type).toBe("upstream-failure");
});
