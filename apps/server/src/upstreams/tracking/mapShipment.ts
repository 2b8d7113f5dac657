import { toJakartaTime, type Shipment, type ShipmentEvent } from "@tiba/core";
import type { WireEvent, WireShipment } from "./wireSchema";

/** Returns undefined when every amount is absent, so that "not assessed" differs from Rp 0. */
function sumAmounts(amounts: (number | undefined)[]): number | undefined {
  const presentAmounts = amounts.filter((amount) => amount !== undefined);
  return presentAmounts.length > 0
    ? presentAmounts.reduce((sum, amount) => sum + amount)
    : undefined;
}

function mapEvent(waybill: string, event: WireEvent): ShipmentEvent {
  return {
    waybill,
    at: toJakartaTime(event.waktuRekam).toJSDate().toISOString(),
    office: event.namaKantor ?? "",
    statusCode: event.kodeStatus,
    description: event.uraian ?? "",
    dutyAssessed: sumAmounts([event.totalBm, event.totalBmad, event.totalBmtp]),
    taxAssessed: sumAmounts([event.totalPpn, event.totalPpnbm, event.totalPph]),
    vatAssessed: event.totalPpn,
    incomeTaxAssessed: event.totalPph,
  };
}

export function mapShipment(waybill: string, wireShipment: WireShipment): Shipment {
  return {
    waybill,
    carrier: wireShipment.namaPemberitahu ?? "",
    customsValueUsd: wireShipment.totalCif,
    events: wireShipment.statusTracking
      .map((event) => mapEvent(waybill, event))
      .sort((first, second) => Date.parse(first.at) - Date.parse(second.at)),
  };
}
