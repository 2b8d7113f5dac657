import { afterEach, beforeEach, expect, it, onTestFinished, vi } from "vitest";
import { startMockServices } from "../../../../dev/mocks/startMockServices";
import { TEST_LOGIN } from "../../../../dev/testLogins";
import { listPersonalRequests, PUBLIC_URLS } from "./sampleRequests";
import { buildTestServer } from "./serverFixtures";

const CLIENT_ADDRESS = "127.9.8.7";

async function startFullApi() {
  const mockServices = await startMockServices();
  onTestFinished(mockServices.close);
  const { server, logLines } = await buildTestServer(mockServices.environment);
  const { accessToken } = (
    await server.inject({ method: "POST", url: "/auth/login", body: TEST_LOGIN })
  ).json();
  const sendRequests = (requests) =>
    Promise.all(
      requests.map((request) => server.inject({ ...request, remoteAddress: CLIENT_ADDRESS })),
    );
  return { server, logLines, accessToken, sendRequests, stopUpstreams: mockServices.close };
}

/** Returns `request` with an unknown route, a malformed URL, an invalid value and truncated JSON. */
function listFailingVariants(request) {
  return [
    { ...request, url: `/unknown${request.url}` },
    { ...request, url: `${request.url}%zz` },
    { ...request, url: `${request.url}?from=Sumarni`, body: { ...request.body, id: "X1234567" } },
    {
      ...request,
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ ...request.body }).slice(0, -1),
    },
  ];
}

// The stand-in's document numbers contain a date.
beforeEach(() => vi.useFakeTimers({ now: new Date("2027-01-09T02:00:00Z"), toFake: ["Date"] }));
afterEach(() => vi.useRealTimers());

it("logs no personal data for successful, invalid and failed requests", async () => {
  const { logLines, accessToken, sendRequests, stopUpstreams } = await startFullApi();
  const requests = [...listPersonalRequests(accessToken), ...PUBLIC_URLS.map((url) => ({ url }))];
  const personalValues = [
    "EE314159268JP",
    "X1234567",
    "Sumarni",
    "351234567890124",
    "7b0c9c1e",
    "0403201234",
    TEST_LOGIN.username,
    TEST_LOGIN.password,
    accessToken,
    CLIENT_ADDRESS,
  ];

  await sendRequests([...requests, ...requests.flatMap(listFailingVariants)]);
  await stopUpstreams();
  await sendRequests(requests);

  const logText = logLines.join("");
  expect(logText).toContain('"route":"/tracking/:waybill"');
  expect(personalValues.filter((value) => logText.includes(value))).toEqual([]);
});

it("marks every personal response no-store", async () => {
  const { accessToken, sendRequests } = await startFullApi();

  const requests = listPersonalRequests(accessToken);
  await sendRequests(requests.filter(({ method }) => method === "POST"));

  const responses = await sendRequests(requests);

  expect(
    responses.map(({ statusCode, headers }) => [statusCode, headers["cache-control"]]),
  ).toEqual(Array(8).fill([200, "no-store"]));
});

it.each(PUBLIC_URLS)("lets a CDN cache and revalidate %s", async (url) => {
  const { server } = await startFullApi();
  const { etag } = (await server.inject(url)).headers;

  const response = await server.inject({ url, headers: { "if-none-match": etag } });

  expect(response).toMatchObject({
    statusCode: 304,
    headers: { "cache-control": "public, max-age=300, stale-if-error=86400" },
  });
});
