import type { Shipment } from "@tiba/core";
import type { Environment } from "../../environment";
import { ProblemError } from "../../problemError";
import {
  matchJsonBody,
  parseJsonBody,
  sendUpstreamRequest,
  wireMessageSchema,
} from "../upstreamHttp";
import { mapShipment } from "./mapShipment";
import { wireShipmentSchema } from "./wireSchema";

/** Statuses that refuse the lookup itself. A 401 or 403 rejects our API key and is a failure. */
const REFUSAL_STATUS_CODES = [400, 409, 422];

export interface TrackingClient {
  fetchShipment: (waybill: string, signal: AbortSignal) => Promise<Shipment>;
}

export function createTrackingClient({
  TRACKING_URL,
  TRACKING_API_KEY,
}: Environment): TrackingClient | undefined {
  if (!TRACKING_URL) return undefined;
  return {
    async fetchShipment(waybill, signal) {
      const url = new URL(TRACKING_URL);
      url.searchParams.set("nomorBarang", waybill);
      const response = await sendUpstreamRequest({
        serviceName: "tracking",
        url,
        headers: { "beacukai-api-key": TRACKING_API_KEY },
        signal,
      });

      // An HTML 404 comes from a gateway and says nothing about the waybill.
      if (response.statusCode === 404 && !response.text.trimStart().startsWith("<")) {
        throw new ProblemError("shipment-not-found", "The tracking service has no such waybill");
      }
      const refusal =
        REFUSAL_STATUS_CODES.includes(response.statusCode) &&
        matchJsonBody(response, wireMessageSchema);
      if (refusal) throw new ProblemError("upstream-refusal", refusal.message);
      return mapShipment(waybill, parseJsonBody(response, wireShipmentSchema));
    },
  };
}
