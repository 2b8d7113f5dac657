import {
  getClearanceProgress,
  isoInstantSchema,
  shipmentSchema,
  sortByNewest,
  type IsoInstant,
  type Shipment,
} from "@tiba/core";
import { randomUUID } from "expo-crypto";
import { useDeferredValue, useMemo } from "react";
import { z } from "zod";
import { createRecordStore } from "../../services/storage/recordStore";

export const MAX_SAVED_PARCEL_COUNT = 500;
const TIMELINE_TTL_MS = 7 * 24 * 60 * 60_000;

const savedParcelSchema = z.object({
  id: z.string(),
  waybill: z.string(),
  label: z.string().optional(),
  /** Code of the current status. It outlives the cached timeline. */
  lastStatus: z.string().optional(),
  isReleased: z.boolean().optional(),
  lastStatusAt: isoInstantSchema.optional(),
  lastCheckedAt: isoInstantSchema.optional(),
  createdAt: isoInstantSchema,
  lastOpenedAt: isoInstantSchema,
  hasUnseenChange: z.boolean(),
  timeline: z.object({ shipment: shipmentSchema, fetchedAt: isoInstantSchema }).optional(),
});

export type SavedParcel = z.infer<typeof savedParcelSchema>;

export interface ParcelLookup {
  /** Null when customs has no such shipment. */
  shipment: Shipment | null;
  fetchedAt: IsoInstant;
}

/** Keyed by waybill. */
export const parcelStore = createRecordStore({ name: "parcels", schema: savedParcelSchema });

/** Returns the saved parcels, latest `sortField` first. */
export function useSortedParcels(sortField: "createdAt" | "lastOpenedAt"): SavedParcel[] {
  const parcels = useDeferredValue(parcelStore.useRecords());
  return useMemo(
    () => sortByNewest(parcels.values(), (parcel) => parcel[sortField]),
    [parcels, sortField],
  );
}

/** A lookup that finds nothing erases neither the last status nor the timeline. */
function applyLookup(parcel: SavedParcel, { shipment, fetchedAt }: ParcelLookup): SavedParcel {
  const progress = shipment && getClearanceProgress(shipment.events);
  if (!shipment || !progress) return { ...parcel, lastCheckedAt: fetchedAt };
  const { event: currentEvent, status } = progress;
  const hasChanged =
    currentEvent.statusCode !== parcel.lastStatus || currentEvent.at !== parcel.lastStatusAt;
  return {
    ...parcel,
    lastStatus: currentEvent.statusCode,
    lastStatusAt: currentEvent.at,
    isReleased: status?.clearanceStage === "released",
    lastCheckedAt: fetchedAt,
    hasUnseenChange: parcel.hasUnseenChange || hasChanged,
    timeline: { shipment, fetchedAt },
  };
}

export async function saveParcel(
  waybill: string,
  lookup?: ParcelLookup,
): Promise<"saved" | "duplicate" | "limitReached" | "writeFailed"> {
  const parcels = parcelStore.getRecords();
  if (parcels.has(waybill)) return "duplicate";
  if (parcels.size >= MAX_SAVED_PARCEL_COUNT) return "limitReached";

  const createdAt = new Date().toISOString();
  const emptyParcel = {
    id: randomUUID(),
    waybill,
    createdAt,
    lastOpenedAt: createdAt,
    hasUnseenChange: false,
  };
  const newParcel = lookup
    ? { ...applyLookup(emptyParcel, lookup), hasUnseenChange: false }
    : emptyParcel;
  return (await parcelStore.updateRecord(waybill, (parcel) => parcel ?? newParcel))
    ? "saved"
    : "writeFailed";
}

/** Does nothing when `waybill` is not saved. */
export function patchParcel(waybill: string, fields: Partial<SavedParcel>): Promise<boolean> {
  return parcelStore.updateRecord(waybill, (parcel) => parcel && { ...parcel, ...fields });
}

export function recordParcelLookup(waybill: string, lookup: ParcelLookup): Promise<boolean> {
  return parcelStore.updateRecord(waybill, (parcel) => parcel && applyLookup(parcel, lookup));
}

export async function deleteExpiredTimelines(): Promise<void> {
  const expiredParcels = [...parcelStore.getRecords().values()].filter(
    ({ timeline }) => timeline && Date.now() - Date.parse(timeline.fetchedAt) > TIMELINE_TTL_MS,
  );
  await Promise.all(
    expiredParcels.map(({ waybill }) => patchParcel(waybill, { timeline: undefined })),
  );
}
