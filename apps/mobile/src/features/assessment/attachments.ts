import { calculationSchema, type Calculation } from "@tiba/core";
import { useStorageFaults } from "../../services/storage/deviceStorage";
import { createRecordStore } from "../../services/storage/recordStore";
import { parcelStore } from "../tracking";

/** A copy of the estimate, keyed by the saved parcel's id. It outlives the saved estimate. */
export const attachmentStore = createRecordStore({
  name: "attachments",
  schema: calculationSchema,
});

export function useAttachedCalculation(waybill: string): Calculation | undefined {
  return attachmentStore.useRecord(parcelStore.useRecord(waybill)?.id ?? "");
}

/** Runs at launch rather than when a parcel is deleted, so that Undo restores the attachment too. */
export async function deleteOrphanedAttachments(): Promise<void> {
  // An unreadable record may be the parcel that an attachment belongs to.
  if (useStorageFaults.getState().size > 0) return;
  const parcelIds = new Set([...parcelStore.getRecords().values()].map((parcel) => parcel.id));
  const orphanedIds = [...attachmentStore.getRecords().keys()].filter(
    (parcelId) => !parcelIds.has(parcelId),
  );
  await Promise.all(
    orphanedIds.map((parcelId) => attachmentStore.updateRecord(parcelId, () => undefined)),
  );
}
