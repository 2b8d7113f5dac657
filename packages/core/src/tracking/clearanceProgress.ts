import type { IsoInstant } from "../time/calendar";
import { findParcelStatus, type ParcelStatus } from "./parcelStatus";
import type { ShipmentEvent } from "./shipment";

/** After release these settle the carrier's consolidated bill, unless the recipient has a new one. */
const SETTLEMENT_CODES = ["303", "405", "409"];

export interface ClearanceProgress {
  /** The event that defines the parcel's current status. */
  event: ShipmentEvent;
  /** Undefined when the event's code is undocumented. */
  status?: ParcelStatus;
  /** When the next step became the responsibility of `status.nextActor`. */
  waitingSince: IsoInstant;
}

/** Derives the current status from `events`, which are sorted oldest first. */
export function getClearanceProgress(events: ShipmentEvent[]): ClearanceProgress | undefined {
  let progress: ClearanceProgress | undefined;
  let isReleased = false;

  for (const event of events) {
    let status = findParcelStatus(event.statusCode);
    if (isReleased && status?.clearanceStage === "payment") {
      const isRecipientsBill = progress?.status?.nextActor === "recipient";
      if (SETTLEMENT_CODES.includes(status.code) && !isRecipientsBill) continue;
      status = { ...status, clearanceStage: "released" };
    }
    if (status) isReleased = status.clearanceStage === "released";

    const waitingSince: IsoInstant =
      progress && progress.status?.nextActor === status?.nextActor
        ? progress.waitingSince
        : event.at;
    progress = { event, status, waitingSince };
  }
  return progress;
}
