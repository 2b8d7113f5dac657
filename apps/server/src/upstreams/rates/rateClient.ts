import type { ExchangeRate, IsoDate } from "@tiba/core";
import type { Environment } from "../../environment";
import { assertSuccessStatus, sendUpstreamRequest } from "../upstreamHttp";
import { parseRatePage } from "./parseRatePage";

export interface RateClient {
  /** Fetches the decree that covers `date`, by default the one that the page currently shows. */
  fetchRates: (signal: AbortSignal, date?: IsoDate) => Promise<ExchangeRate[]>;
}

export function createRateClient({ RATES_URL }: Environment): RateClient | undefined {
  if (!RATES_URL) return undefined;
  return {
    async fetchRates(signal, date) {
      const url = new URL(RATES_URL);
      if (date) url.searchParams.set("date", date);
      const response = await sendUpstreamRequest({ serviceName: "rates", url, signal });
      assertSuccessStatus(response);
      return parseRatePage(response.text, new Date().toISOString());
    },
  };
}
