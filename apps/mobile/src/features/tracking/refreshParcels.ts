import { findParcelStatus, sortByNewest } from "@tiba/core";
import pLimit from "p-limit";
import { hasErrorKind } from "../../services/http/requestError";
import { fetchShipment } from "./api";
import { parcelStore, type SavedParcel } from "./savedParcels";

const REFRESH_CONCURRENCY = 3;

/** Returns the parcels whose status can still change, least recently checked first. */
export function listActiveParcels(): SavedParcel[] {
  return sortByNewest(parcelStore.getRecords().values(), (parcel) => parcel.lastCheckedAt ?? "")
    .reverse()
    .filter(({ lastStatus = "" }) => findParcelStatus(lastStatus)?.nextActor !== "none");
}

/** Looks up `parcels` until one is rate limited. Resolves with the number that were not refreshed. */
export async function refreshParcels(parcels: SavedParcel[]): Promise<number> {
  let isRateLimited = false;
  let refreshedCount = 0;
  await pLimit(REFRESH_CONCURRENCY).map(parcels, async ({ waybill }) => {
    if (isRateLimited) return;
    try {
      await fetchShipment(waybill);
      refreshedCount += 1;
    } catch (error) {
      isRateLimited ||= hasErrorKind(error, "rate-limited", "upstream-rate-limited");
    }
  });
  return parcels.length - refreshedCount;
}
