import { createMockFilingServer } from "./filings/mockFilingServer";
import { createMockPortalServer } from "./portal/mockPortalServer";
import { createMockRateServer } from "./rates/mockRateServer";
import { createMockTrackingServer } from "./tracking/mockTrackingServer";

export interface RunningMockServices {
  /** Environment variables that point the API at the stand-ins. */
  environment: Record<string, string>;
  close: () => Promise<void>;
}

/** Starts every stand-in on a free loopback port. `documentCount` sizes the portal's list. */
export async function startMockServices(documentCount?: number): Promise<RunningMockServices> {
  const services = [
    createMockRateServer(),
    createMockTrackingServer(),
    createMockFilingServer(),
    createMockPortalServer(documentCount),
  ];
  const environment: Record<string, string> = {};
  for (const { server, getEnvironment } of services) {
    const origin = await server.listen({ host: "127.0.0.1", port: 0 });
    Object.assign(environment, getEnvironment(origin));
  }
  return {
    environment,
    async close() {
      await Promise.all(services.map(({ server }) => server.close()));
    },
  };
}
