import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { rateTableSchema, selectLatestRates, type ExchangeRate } from "@tiba/core";
import { createCachedResource } from "../../services/http/cachedResource";
import { sendRequest } from "../../services/http/httpClient";

export const rateResource = createCachedResource({
  name: "rates",
  path: "/rates",
  schema: rateTableSchema,
  selectLatest: selectLatestRates,
});

/** The history changes only with a new decree, which changes `validFrom`. */
export function useRateHistory({
  currency,
  validFrom,
}: ExchangeRate): UseQueryResult<ExchangeRate[]> {
  return useQuery({
    queryKey: ["rateHistory", currency, validFrom],
    staleTime: Infinity,
    queryFn: async () =>
      (await sendRequest(rateTableSchema, { url: "/rates/history", params: { currency } })).data,
  });
}

export const OFFICIAL_RATES_URL = "https://fiskal.kemenkeu.go.id/informasi-publik/kurs-pajak";
