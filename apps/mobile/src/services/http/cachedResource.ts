import { useIsFocused } from "@react-navigation/native";
import { queryOptions, useQuery } from "@tanstack/react-query";
import type { z } from "zod";
import { queryClient } from "../queryClient";
import { createValueStore } from "../storage/valueStore";
import { sendRequest } from "./httpClient";
import { useRequestError } from "./useRequestError";

const STALE_TIME_MS = 15 * 60_000;

interface CachedResourceOptions<Data> {
  name: string;
  path: string;
  schema: z.ZodType<Data>;
  /** Chooses the copy to keep. Default: `fetchedData`. */
  selectLatest?: (cachedData: Data | undefined, fetchedData: Data) => Data;
}

interface CachedResource<Data> {
  /** Returns the last good copy without requesting a new one. */
  useCachedData: () => Data | undefined;
  /** Returns the last good copy, and replaces a stale one while the screen has the focus. */
  useResource: () => {
    data: Data | undefined;
    error: Error | null;
    refetch: () => Promise<unknown>;
  };
  prefetch: () => Promise<void>;
}

/** Public API data whose last good copy stays on the device without expiry. */
export function createCachedResource<Data>({
  name,
  path,
  schema,
  selectLatest,
}: CachedResourceOptions<Data>): CachedResource<Data> {
  const store = createValueStore<Data | undefined>({ name, schema, defaultValue: undefined });
  const options = queryOptions({
    queryKey: [name],
    staleTime: STALE_TIME_MS,
    async queryFn() {
      const { data } = await sendRequest(schema, { url: path });
      await store.setValue(selectLatest?.(store.getValue(), data) ?? data);
      return null;
    },
  });

  return {
    useCachedData: store.useValue,
    useResource() {
      const { error, refetch } = useQuery({ ...options, enabled: useIsFocused() });
      return { data: store.useValue(), error: useRequestError(error), refetch };
    },
    prefetch: () => queryClient.prefetchQuery(options),
  };
}
