import type { Environment } from "../environment";
import { createFilingClient, type FilingClient } from "./filings/filingClient";
import { createPortalClient, type PortalClient } from "./portal/portalClient";
import { createRateClient, type RateClient } from "./rates/rateClient";
import { createTrackingClient, type TrackingClient } from "./tracking/trackingClient";

/** One client per government service; undefined when the service's URL is not configured. */
export interface UpstreamClients {
  rates?: RateClient;
  tracking?: TrackingClient;
  filings?: FilingClient;
  portal?: PortalClient;
}

export function createUpstreamClients(environment: Environment): UpstreamClients {
  return {
    rates: createRateClient(environment),
    tracking: createTrackingClient(environment),
    filings: createFilingClient(environment),
    portal: createPortalClient(environment),
  };
}
