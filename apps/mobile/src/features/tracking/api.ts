import { shipmentSchema, type Shipment } from "@tiba/core";
import { sendRequest } from "../../services/http/httpClient";
import { hasErrorKind } from "../../services/http/requestError";
import { recordParcelLookup } from "./savedParcels";

async function requestShipment(waybill: string): Promise<Shipment | null> {
  try {
    return (await sendRequest(shipmentSchema, { url: `/tracking/${encodeURIComponent(waybill)}` }))
      .data;
  } catch (error) {
    if (hasErrorKind(error, "shipment-not-found")) return null;
    throw error;
  }
}

/** Resolves with null when customs has no such shipment. Updates the saved parcel, if any. */
export async function fetchShipment(waybill: string): Promise<Shipment | null> {
  const shipment = await requestShipment(waybill);
  await recordParcelLookup(waybill, { shipment, fetchedAt: new Date().toISOString() });
  return shipment;
}
