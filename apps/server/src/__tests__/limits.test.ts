import { expect, it } from "vitest";
import { buildTestServer } from "./serverFixtures";

it("refuses a body above 64 KiB", async () => {
  const { server } = await buildTestServer();

  const response = await server.inject({
    method: "POST",
    url: "/declarations",
    body: { fullName: "A".repeat(65_536) },
  });

  expect(response.json()).toMatchObject({ status: 413, type: "payload-too-large" });
});

it.each([
  ["the same route and address", "127.0.0.1", "/config/tariffs", "127.0.0.2", 429],
  ["another route", "127.0.0.1", "/config/contact", "127.0.0.2", 200],
  ["another address behind a trusted proxy", "127.0.0.1", "/config/tariffs", "127.0.0.3", 200],
  ["another address behind an untrusted proxy", "false", "/config/tariffs", "127.0.0.3", 429],
])(
  "applies the rate limit to %s",
  async (_description, TRUST_PROXY, url, address, expectedStatus) => {
    const { server } = await buildTestServer({ RATE_LIMIT_PER_MINUTE: "1", TRUST_PROXY });
    await server.inject({ url: "/config/tariffs", headers: { "x-forwarded-for": "127.0.0.2" } });

    const response = await server.inject({ url, headers: { "x-forwarded-for": address } });

    expect(response.statusCode).toBe(expectedStatus);
  },
);
