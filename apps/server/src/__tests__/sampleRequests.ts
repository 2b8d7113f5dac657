import {
  SAMPLE_DECLARATION,
  SAMPLE_REGISTRATION,
} from "../../../../dev/mocks/filings/sampleFilings";
import { TEST_LOGIN } from "../../../../dev/testLogins";

const RECORD_ID = "7b0c9c1e-5f0a-4d52-9a55-0d6f4f3f8a11";

export const PUBLIC_URLS = [
  "/rates",
  "/rates/history?currency=USD",
  "/config/tariffs",
  "/config/traveller-rules",
  "/config/contact",
  "/openapi.json",
];

/** Returns a valid request to each route that carries personal data. */
export function listPersonalRequests(accessToken) {
  const headers = { authorization: `Bearer ${accessToken}` };
  return [
    { url: "/tracking/EE314159268JP" },
    { method: "POST", url: "/declarations", body: { id: RECORD_ID, ...SAMPLE_DECLARATION } },
    { url: `/declarations/${RECORD_ID}` },
    { method: "POST", url: "/imei", body: { id: RECORD_ID, ...SAMPLE_REGISTRATION } },
    { url: `/imei/${RECORD_ID}` },
    { method: "POST", url: "/auth/login", body: TEST_LOGIN },
    { url: "/documents", headers },
    { url: "/documents/04032012345620270108000218", headers },
  ];
}
