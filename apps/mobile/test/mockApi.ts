import { PROBLEM_STATUS_BY_TYPE } from "@tiba/core";
import MockAdapter from "axios-mock-adapter";
import contact from "../../server/config/contact.json";
import tariffs from "../../server/config/tariffs.json";
import travellerRules from "../../server/config/traveller-rules.json";
import { httpClient } from "../src/services/http/httpClient";

/** Replaces the HTTP client's transport. An unmatched request gets a 404 without a body. */
export const mockApi = new MockAdapter(httpClient);

export function buildRates(overrides = {}) {
  return Object.entries({ USD: 16000, EUR: 17000, JPY: 115.0249 }).map(
    ([currency, ratePerUnit]) => ({
      currency,
      ratePerUnit,
      validFrom: "2027-01-06",
      validTo: "2027-01-12",
      fetchedAt: "2027-01-09T02:00:00Z",
      ...overrides,
    }),
  );
}

/** Builds a shipment with one event a day from 6 January. Code 401 is assessed at Rp 900,000. */
export function buildShipment(waybill, statusCodes) {
  const events = statusCodes.map((statusCode, index) => ({
    waybill,
    statusCode,
    at: `2027-01-0${6 + index}T03:00:00.000Z`,
    office: "Pasar Baru",
    description: `URAIAN ${statusCode}`,
    ...(statusCode === "401" && { dutyAssessed: 500_000, taxAssessed: 400_000 }),
  }));
  return { waybill, carrier: "POS INDONESIA", events };
}

export function buildProblem(type, detail = type) {
  const status = PROBLEM_STATUS_BY_TYPE[type];
  return [status, { type, status, title: type, detail }];
}

export function stubShipment(waybill, statusCodes) {
  mockApi.onGet(`/tracking/${waybill}`).reply(200, buildShipment(waybill, statusCodes));
}

export function listRequests(method, urlPrefix) {
  return mockApi.history[method].filter(({ url }) => url.startsWith(urlPrefix));
}

export function resetMockApi() {
  mockApi.reset();
  mockApi.onGet("/health").reply(200, { status: "ok" });
  mockApi.onGet("/rates").reply(200, buildRates());
  mockApi.onGet("/config/tariffs").reply(200, tariffs);
  mockApi.onGet("/config/traveller-rules").reply(200, travellerRules);
  mockApi.onGet("/config/contact").reply(200, contact);
}

/** Leaves the requests of `handler` unanswered, and returns the function that answers them. */
export function deferResponse(handler) {
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  handler.reply(() => response);
  return sendResponse;
}
