import { currencyCodeSchema, getJakartaDate, rateTableSchema } from "@tiba/core";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { preparePublicJson } from "../publicResponse";
import { problemResponse } from "../plugins/openApi";
import { ProblemError } from "../problemError";
import type { ServerOptions } from "../serverOptions";
import { createRateCache } from "../upstreams/rates/rateCache";
import { createRateHistory } from "../upstreams/rates/rateHistory";
import { requireUpstream } from "../upstreams/requireUpstream";

export function registerRateRoutes(server: FastifyInstance, { upstreams }: ServerOptions): void {
  const rateService = upstreams.rates && {
    ...createRateCache(upstreams.rates, server.runWithDeadline, server.log),
    ...createRateHistory(upstreams.rates, server.runWithDeadline),
  };
  const response = { 200: rateTableSchema, default: problemResponse };

  server.get(
    "/rates",
    { schema: { summary: "Current tax exchange rates", response } },
    async (_request, reply) => {
      const rates = await requireUpstream(rateService, "RATES_URL").getCurrentRates();
      return preparePublicJson(reply, rates);
    },
  );

  server.get<{ Querystring: { currency: string } }>(
    "/rates/history",
    {
      schema: {
        summary: "One currency's rates of the last 12 weeks, oldest first",
        querystring: z.object({
          currency: z.string().trim().toUpperCase().pipe(currencyCodeSchema),
        }),
        response,
      },
    },
    async (request, reply) => {
      const { currency } = request.query;
      const { getCurrentRates, getPastRates } = requireUpstream(rateService, "RATES_URL");
      // Both start now, so that their deadlines end together.
      const [pastRates, currentRates] = await Promise.all([
        getPastRates(getJakartaDate()),
        getCurrentRates(),
      ]);
      if (pastRates.length === 0) {
        throw new ProblemError("upstream-failure", "No past decree is readable (service=rates)");
      }

      const rates = [...pastRates, ...currentRates].filter((rate) => rate.currency === currency);
      if (rates.length === 0) {
        throw new ProblemError(
          "record-not-found",
          `No decree lists the currency (currency=${currency})`,
        );
      }
      const ratesByValidFrom = new Map(rates.map((rate) => [rate.validFrom, rate]));
      return preparePublicJson(
        reply,
        [...ratesByValidFrom.values()].sort((first, second) =>
          first.validFrom.localeCompare(second.validFrom),
        ),
      );
    },
  );
}
