import { addCalendarDays, isRateInForce, type ExchangeRate, type IsoDate } from "@tiba/core";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import type { DeadlineRunner } from "../../plugins/upstreamDeadline";
import type { RateClient } from "./rateClient";

const PAST_WEEK_COUNT = 11;
const PAGE_CONCURRENCY = 4;
/** How long a history is served before its missing weeks are requested again. */
const RETRY_INTERVAL_MS = 5 * 60_000;

export interface RateHistory {
  /** Returns the readable rates of the 11 weeks before `currentDate`. A 14-day decree repeats. */
  getPastRates: (currentDate: IsoDate) => Promise<ExchangeRate[]>;
}

export function createRateHistory(
  client: RateClient,
  runWithDeadline: DeadlineRunner,
): RateHistory {
  // Keyed by the `validFrom` that the page returns, because one decree a year covers 14 days.
  const tablesByValidFrom = new LRUCache<IsoDate, ExchangeRate[]>({ max: 2 * PAST_WEEK_COUNT });

  async function getTable(date: IsoDate, signal: AbortSignal): Promise<ExchangeRate[]> {
    const cachedTable = tablesByValidFrom.find((table) =>
      table.some((rate) => isRateInForce(rate, date)),
    );
    if (cachedTable) return cachedTable;
    const table = await client.fetchRates(signal, date);
    tablesByValidFrom.set(table[0]?.validFrom ?? date, table);
    return table;
  }

  async function loadPastRates(currentDate: IsoDate, signal: AbortSignal): Promise<ExchangeRate[]> {
    const limitConcurrency = pLimit(PAGE_CONCURRENCY);
    const results = await Promise.allSettled(
      Array.from({ length: PAST_WEEK_COUNT }, (_, index) =>
        limitConcurrency(
          getTable,
          addCalendarDays(currentDate, 7 * (index - PAST_WEEK_COUNT)),
          signal,
        ),
      ),
    );
    return results.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
  }

  const histories = new LRUCache<IsoDate, ExchangeRate[]>({
    max: 2,
    ttl: RETRY_INTERVAL_MS,
    fetchMethod: (currentDate) => runWithDeadline((signal) => loadPastRates(currentDate, signal)),
  });
  return { getPastRates: (currentDate) => histories.forceFetch(currentDate) };
}
