import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { createMockPortalServer } from "../../../../dev/mocks/portal/mockPortalServer";
import { TEST_LOGIN } from "../../../../dev/testLogins";
import { buildTestServer, startFakeUpstream, startMockService } from "./serverFixtures";

const IMPORT_NUMBER = "04032012345620270108000218";

/** `statusList` replaces the stand-in's reply to the status request. */
async function startPortalApi({ documentCount, statusList, variables } = {}) {
  const mockService = createMockPortalServer(documentCount);
  mockService.server.addHook("preSerialization", async (request, _reply, body) =>
    request.url.startsWith("/openapi/status") ? (statusList ?? body) : body,
  );
  const { server } = await buildTestServer({
    ...(await startMockService(mockService)),
    ...variables,
  });

  const postLogin = async (body = TEST_LOGIN) =>
    (await server.inject({ method: "POST", url: "/auth/login", body })).json();
  const fetchJson = async (url, accessToken) => {
    const authorization = `Bearer ${accessToken ?? (await postLogin()).accessToken}`;
    return (await server.inject({ url, headers: { authorization } })).json();
  };
  return { postLogin, fetchJson };
}

beforeEach(() => vi.useFakeTimers({ now: new Date("2027-01-09T02:00:00Z"), toFake: ["Date"] }));
afterEach(() => vi.useRealTimers());

describe("POST /auth/login", () => {
  it("returns the session and no other field of the user", async () => {
    const { postLogin } = await startPortalApi();

    expect(await postLogin()).toEqual({
      userId: "demo-user",
      displayName: "PT Contoh Niaga",
      accessToken: expect.any(String),
      expiresAt: "2027-01-09T04:00:00.000Z",
    });
  });

  it("answers 401 with the portal's message for a wrong password", async () => {
    const { postLogin } = await startPortalApi();

    expect(await postLogin({ ...TEST_LOGIN, password: "wrong" })).toMatchObject({
      status: 401,
      detail: "Invalid user credentials",
    });
  });

  it("recognises a refusal sent as HTTP 200", async () => {
    const PORTAL_URL = await startFakeUpstream(() => ({
      status: "failed",
      message: "Akun diblokir",
    }));
    const { postLogin } = await startPortalApi({ variables: { PORTAL_URL } });

    expect(await postLogin()).toMatchObject({
      type: "invalid-credentials",
      detail: "Akun diblokir",
    });
  });

  it.each([
    ["BROKER", "rate-limited"],
    ["other-broker", "invalid-credentials"],
  ])("after 10 attempts as broker, answers %s with %s", async (username, expectedType) => {
    const { postLogin } = await startPortalApi();
    await Promise.all(
      Array.from({ length: 10 }, () => postLogin({ username: "broker", password: "wrong" })),
    );

    expect((await postLogin({ username, password: "wrong" })).type).toBe(expectedType);
  });
});

describe("GET /documents", () => {
  it.each([
    ["import", 27],
    ["export", 7],
    ["manifest", 7],
    ["bondedZone", 7],
    ["excise", 5],
    ["", 53],
  ])("lists type %j with %i documents", async (type, documentCount) => {
    const { fetchJson } = await startPortalApi();

    expect(await fetchJson(`/documents?type=${type}&from=&to=`)).toHaveLength(documentCount);
  });

  it("filters by an inclusive range of Jakarta dates", async () => {
    const times = [
      "2027-01-04 23:59:59.9",
      "2027-01-05 00:00:00",
      "2027-01-06 23:59:59.99",
      "2027-01-07 00:00:00",
    ];
    const dataStatus = times.map((waktuStatus, index) => ({ nomorAju: `N${index}`, waktuStatus }));
    const { fetchJson } = await startPortalApi({ statusList: { dataStatus } });

    const documents = await fetchJson("/documents?type=import&from=2027-01-05&to=2027-01-06");

    expect(documents.map((document) => document.number)).toEqual(["N2", "N1"]);
  });

  it.each([
    ["04033012345620270105000001", "export"],
    ["04032612345620270105000001", "bondedZone"],
    ["04039912345620270105000001", "import"],
  ])("lists %s without kodeDokumen under %s", async (nomorAju, type) => {
    const dataStatus = [{ nomorAju, kodeStatus: "100", waktuStatus: "2027-01-05 10:00:00" }];
    const { fetchJson } = await startPortalApi({ statusList: { dataStatus } });

    expect(await fetchJson(`/documents?type=${type}`)).toMatchObject([
      { number: nomorAju, statusCode: "100" },
    ]);
  });

  it.each([
    { waktuRespon: "2027-01-05 10:00:00", keterangan: "Nota penolakan" },
    { waktuRespon: "2027-01-05 11:00:00", keterangan: null },
    { waktuRespon: null, keterangan: "Nota penolakan" },
  ])("keeps the status code beside the response %j", async (response) => {
    const dataStatus = [{ nomorAju: "N1", kodeProses: "120", waktuStatus: "2027-01-05 10:00:00" }];
    const { fetchJson } = await startPortalApi({
      statusList: { dataStatus, dataRespon: [{ nomorAju: "N1", ...response }] },
    });

    expect(await fetchJson("/documents?type=import")).toMatchObject([{ statusCode: "120" }]);
  });

  it("returns an empty list for the portal's no-data failure", async () => {
    const { fetchJson } = await startPortalApi({ documentCount: 0 });

    expect(await fetchJson("/documents")).toEqual([]);
  });

  it("forwards any other failure sent as HTTP 200", async () => {
    const { fetchJson } = await startPortalApi({
      statusList: { status: "Failed", message: "Data Perusahaan Tidak Sesuai" },
    });

    expect(await fetchJson("/documents")).toMatchObject({
      type: "upstream-refusal",
      detail: "Data Perusahaan Tidak Sesuai",
    });
  });

  it.each(["", "unknown-token"])("answers 401 for the token %j", async (accessToken) => {
    const { fetchJson } = await startPortalApi();

    expect(await fetchJson("/documents", accessToken)).toMatchObject({
      status: 401,
      type: "unauthorized",
    });
  });

  it("answers 502 when the portal rejects PORTAL_API_KEY", async () => {
    const { fetchJson } = await startPortalApi({ variables: { PORTAL_API_KEY: "revoked" } });

    expect(await fetchJson("/documents", "any-token")).toMatchObject({ status: 502 });
  });
});

describe("GET /documents/{number}", () => {
  it("merges statuses and office responses in time order", async () => {
    const { fetchJson } = await startPortalApi();

    expect((await fetchJson(`/documents/${IMPORT_NUMBER}`)).history).toMatchObject([
      { statusCode: "100", at: "2027-01-08T01:12:00.000Z" },
      { statusCode: "110", at: "2027-01-08T02:46:00.400Z" },
      { statusCode: "240", at: "2027-01-08T04:20:00.030Z" },
      { note: "000218/KPU.1/2027\nLampirkan invoice asli dan bukti transfer." },
      { statusCode: "400" },
    ]);
  });

  it("adds the manifest service's history to a manifest", async () => {
    const { fetchJson } = await startPortalApi();
    const [{ number }] = await fetchJson("/documents?type=manifest");

    expect((await fetchJson(`/documents/${number}`)).history[1].status).toBe(
      "Nomor BC 1.1 diterbitkan",
    );
  });

  it("answers 404 for another company's manifest", async () => {
    const { fetchJson } = await startPortalApi();

    expect(await fetchJson("/documents/04031199999920270105000001")).toMatchObject({
      type: "record-not-found",
    });
  });
});
