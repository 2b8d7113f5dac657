import { onlineManager } from "@tanstack/react-query";
import { create as createAxios, type AxiosRequestConfig, type AxiosResponse } from "axios";
import type { z } from "zod";
import { RequestError, toRequestError } from "./requestError";

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = createAxios({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // React Native otherwise stores and returns cookies, which a proxy could use as an identifier.
  withCredentials: false,
});

/** Sends a request to the API and parses the body with `schema`. Rejects with a `RequestError`. */
export async function sendRequest<Body>(
  schema: z.ZodType<Body>,
  config: AxiosRequestConfig,
): Promise<AxiosResponse<Body>> {
  if (!onlineManager.isOnline()) throw new RequestError("offline");
  const response = await httpClient.request<unknown>(config).catch((error: unknown) => {
    throw toRequestError(error);
  });
  const body = schema.safeParse(response.data);
  if (!body.success) throw new RequestError("unreachable");
  return { ...response, data: body.data };
}
