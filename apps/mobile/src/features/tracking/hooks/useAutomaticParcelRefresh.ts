import { useEffect } from "react";
import { useIsAppActive } from "../../../services/deviceState";
import { listActiveParcels, refreshParcels } from "../refreshParcels";
import { deleteExpiredTimelines } from "../savedParcels";

const MAX_AUTOMATIC_REFRESH_COUNT = 20;
const MIN_REFRESH_INTERVAL_MS = 60_000;

/** Refreshes active parcels at launch and whenever the app returns to the foreground. */
export function useAutomaticParcelRefresh(): void {
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (!isAppActive) return;
    const staleParcels = listActiveParcels().filter(
      ({ lastCheckedAt }) =>
        !lastCheckedAt ||
        Math.abs(Date.now() - Date.parse(lastCheckedAt)) > MIN_REFRESH_INTERVAL_MS,
    );
    void deleteExpiredTimelines();
    void refreshParcels(staleParcels.slice(0, MAX_AUTOMATIC_REFRESH_COUNT));
  }, [isAppActive]);
}
