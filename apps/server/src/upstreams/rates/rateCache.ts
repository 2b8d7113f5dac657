import { selectLatestRates, toJakartaTime, type ExchangeRate } from "@tiba/core";
import type { FastifyBaseLogger } from "fastify";
import type { DeadlineRunner } from "../../plugins/upstreamDeadline";
import type { RateClient } from "./rateClient";

const MAX_TTL_MS = 60 * 60_000;
const MIN_TTL_MS = 5 * 60_000;

export interface RateCache {
  getCurrentRates: () => Promise<ExchangeRate[]>;
}

/** Returns one hour, shortened to the end of `validTo`, and five minutes once that has passed. */
function getTtlMs(rates: ExchangeRate[]): number {
  const validTo = rates[0]?.validTo;
  const remainingMs = validTo ? toJakartaTime(validTo).endOf("day").toMillis() - Date.now() : 0;
  return Math.min(MAX_TTL_MS, Math.max(MIN_TTL_MS, remainingMs));
}

/** Concurrent requests share one upstream call. After a failure the last good table is served. */
export function createRateCache(
  client: RateClient,
  runWithDeadline: DeadlineRunner,
  logger: FastifyBaseLogger,
): RateCache {
  let cachedRates: ExchangeRate[] | undefined;
  let expiresAtMs = 0;
  let pendingRefresh: Promise<ExchangeRate[]> | undefined;

  async function refreshRates(): Promise<ExchangeRate[]> {
    try {
      cachedRates = selectLatestRates(cachedRates, await runWithDeadline(client.fetchRates));
      expiresAtMs = Date.now() + getTtlMs(cachedRates);
    } catch (error) {
      if (!cachedRates) throw error;
      logger.warn({ err: error }, "Rate refresh failed; serving the cached table");
      expiresAtMs = Date.now() + MIN_TTL_MS;
    }
    return cachedRates;
  }

  return {
    async getCurrentRates() {
      if (cachedRates && Date.now() < expiresAtMs) return cachedRates;
      pendingRefresh ??= refreshRates().finally(() => {
        pendingRefresh = undefined;
      });
      return pendingRefresh;
    },
  };
}
