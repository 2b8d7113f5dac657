import { calculationSchema, isoInstantSchema, sortByNewest } from "@tiba/core";
import { z } from "zod";
import { createRecordStore } from "../../services/storage/recordStore";

export const MAX_SAVED_ESTIMATE_COUNT = 100;

const savedEstimateSchema = z.object({
  id: z.string(),
  name: z.string().optional(),
  savedAt: isoInstantSchema,
  calculation: calculationSchema,
});

export type SavedEstimate = z.infer<typeof savedEstimateSchema>;

/** Keyed by id. */
export const estimateStore = createRecordStore({ name: "estimates", schema: savedEstimateSchema });

export function useSavedEstimates(): SavedEstimate[] {
  return sortByNewest(estimateStore.useRecords().values(), (estimate) => estimate.savedAt);
}
