import { QueryClient } from "@tanstack/react-query";

export const queryClient = new QueryClient({
  defaultOptions: {
    // Retries would multiply the 15 s timeout. `sendRequest` checks connectivity itself.
    queries: { retry: false, networkMode: "always", refetchOnReconnect: true },
    // The default mode pauses an offline mutation and sends it on reconnect without user action.
    mutations: { retry: false, networkMode: "always", gcTime: 0 },
  },
});
