import {
  addCalendarDays,
  countDaysBetween,
  getJakartaDate,
  toJakartaTime,
  type IsoDate,
} from "@tiba/core";
import Fastify from "fastify";
import type { MockService } from "../mockService";
import { renderRatePage, type RatePageContent } from "./ratePage";

const WEDNESDAY = 3;

// prettier-ignore
const CURRENT_QUOTES: Record<string, number> = {
  USD: 16000, AUD: 10100.55, CAD: 11265.59, DKK: 2261.83, HKD: 2000,
  MYR: 3620.27, NZD: 9144.07, NOK: 1425.28, GBP: 20334.96, SGD: 11927.05,
  SEK: 1467.08, CHF: 18005.87, JPY: 10288.87, MMK: 7.71, INR: 190.03,
  KWD: 52550.81, PKR: 58.2, PHP: 278.98, SAR: 4314.96, LKR: 55.09,
  THB: 473.98, BND: 11925.35, EUR: 16873.36, CNY: 2218.8, KRW: 11.07,
};

/** Returns the Wednesday on or before `date`. */
function getPeriodStart(date: IsoDate): IsoDate {
  return addCalendarDays(date, -((toJakartaTime(date).weekday - WEDNESDAY + 7) % 7));
}

/** Returns a deterministic quote near `currentQuote`, and exactly that one at `weekOffset` 0. */
function simulateQuote(currentQuote: number, currencyIndex: number, weekOffset: number): number {
  const getDeviation = (week: number): number =>
    0.012 * Math.sin(week / 6 + currencyIndex) + 0.003 * Math.sin(week * 1.3 + currencyIndex * 2);
  return Number((currentQuote * (1 + getDeviation(weekOffset) - getDeviation(0))).toFixed(2));
}

function buildRatePageContent(date: IsoDate): RatePageContent {
  const validFrom = getPeriodStart(date);
  const weekOffset = countDaysBetween(getPeriodStart(getJakartaDate()), validFrom) / 7;
  const { weekNumber, weekYear } = toJakartaTime(validFrom);
  return {
    decreeNumber: `${weekNumber}/MK/EF.2/${weekYear}`,
    validFrom,
    validTo: addCalendarDays(validFrom, 6),
    rows: Object.entries(CURRENT_QUOTES).map(([currency, currentQuote], index) => {
      const quote = simulateQuote(currentQuote, index, weekOffset);
      return {
        currency,
        quote,
        change: quote - simulateQuote(currentQuote, index, weekOffset - 1),
      };
    }),
  };
}

export function createMockRateServer(): MockService {
  const server = Fastify({ forceCloseConnections: true });
  server.get<{ Querystring: { date?: IsoDate } }>("/kurs-pajak", (request, reply) => {
    const content = buildRatePageContent(request.query.date ?? getJakartaDate());
    return reply.type("text/html; charset=utf-8").send(renderRatePage(content));
  });
  return { server, getEnvironment: (origin) => ({ RATES_URL: `${origin}/kurs-pajak` }) };
}
