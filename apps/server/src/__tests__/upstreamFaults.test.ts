import { describe, expect, it } from "vitest";
import { listPersonalRequests } from "./sampleRequests";
import { buildTestServer, startFakeUpstream } from "./serverFixtures";

const URL_VARIABLE_NAMES = [
  "RATES_URL",
  "TRACKING_URL",
  "DECLARATIONS_URL",
  "PORTAL_URL",
  "PORTAL_USER_INFO_URL",
];
const UPSTREAM_REQUESTS = [
  { url: "/rates" },
  { url: "/rates/history?currency=USD" },
  ...listPersonalRequests("token"),
];
const OVERSIZED_BODY = Buffer.from(`{"statusTracking":[]}${" ".repeat(16 * 1024 * 1024)}`);

describe.each([
  ["hangs", "upstream-timeout", (_request, reply) => reply.hijack(), { upstreamTimeoutMs: 100 }],
  ["resets the connection", "upstream-failure", (request) => void request.socket.resetAndDestroy()],
  [
    "answers 500",
    "upstream-failure",
    (_request, reply) => reply.code(500).send({ message: "Error" }),
  ],
  [
    "answers 429",
    "upstream-rate-limited",
    (_request, reply) => reply.code(429).send({ message: "Wait" }),
  ],
  ["answers HTML", "upstream-failure", () => "<h1>Sedang pemeliharaan</h1>"],
  ["answers truncated JSON", "upstream-failure", () => '{"state":"acc'],
  ["answers an unexpected shape", "upstream-failure", () => ({ message: "OK", result: [] })],
  ["answers an oversized body", "upstream-failure", () => OVERSIZED_BODY],
  [
    "rejects our API key",
    "upstream-failure",
    (_request, reply) => reply.code(401).send({ Exception: " Unauthorized application request" }),
  ],
])("when every upstream %s", (_fault, expectedType, handleRequest, overrides = {}) => {
  async function sendAllRequests() {
    const origin = await startFakeUpstream(handleRequest);
    const { server } = await buildTestServer(
      Object.fromEntries(URL_VARIABLE_NAMES.map((name) => [name, origin])),
      overrides,
    );
    return {
      server,
      responses: await Promise.all(UPSTREAM_REQUESTS.map((request) => server.inject(request))),
    };
  }

  it(`answers each route with the problem ${expectedType}`, async () => {
    const { responses } = await sendAllRequests();

    expect(
      responses.map((response) => [response.headers["content-type"], response.json().type]),
    ).toEqual(
      Array(UPSTREAM_REQUESTS.length).fill([
        "application/problem+json; charset=utf-8",
        expectedType,
      ]),
    );
  });

  it("keeps serving", async () => {
    const { server } = await sendAllRequests();

    expect((await server.inject("/config/tariffs")).statusCode).toBe(200);
  });
});
