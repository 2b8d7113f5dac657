import { randomInt } from "node:crypto";
import { test as baseTest, expect } from "@playwright/test";
import { parseImei, PROBLEM_STATUS_BY_TYPE } from "@tiba/core";
import { AppDriver } from "./appDriver";

export { expect };

/** Chromium's own line for a failed request, which the app cannot suppress. */
const NETWORK_LOG_PREFIX = "Failed to load resource";

export const test = baseTest.extend({
  // Each test counts as its own client, as separate phones do, for the sign-in rate limit.
  async extraHTTPHeaders({ extraHTTPHeaders }, provideFixture) {
    await provideFixture({
      ...extraHTTPHeaders,
      "x-forwarded-for": `127.1.${randomInt(256)}.${randomInt(256)}`,
    });
  },

  /** Also fails the test on a console warning, or on a request to any other origin than the API's. */
  async app({ page, locale, baseURL }, provideFixture) {
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.stack));
    page.on("console", (message) => {
      const isWarning = ["warning", "error"].includes(message.type());
      if (isWarning && !message.text().startsWith(NETWORK_LOG_PREFIX)) faults.push(message.text());
    });
    page.on("request", (request) => {
      if (!request.url().startsWith(baseURL)) faults.push(`Request to ${request.url()}`);
    });

    await provideFixture(new AppDriver(page, locale));
    expect(faults).toEqual([]);
  },
});

/** Answers API requests that match `urlPattern` with a problem document of `type`. */
export function stubProblem(page, urlPattern, type) {
  const status = PROBLEM_STATUS_BY_TYPE[type];
  return page.route(urlPattern, (route) =>
    route.fulfill({ status, json: { type, status, title: type, detail: type } }),
  );
}

/** The stand-in rejects an IMEI that it has seen, so each registration needs a new one. */
export function createUnusedImei() {
  const prefix = `35${randomInt(1e11, 1e12)}`;
  return [..."0123456789"]
    .map((checkDigit) => prefix + checkDigit)
    .find((imei) => parseImei(imei).kind === "valid");
}
