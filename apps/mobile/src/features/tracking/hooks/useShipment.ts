import { useQuery } from "@tanstack/react-query";
import { useRequestError } from "../../../services/http/useRequestError";
import { fetchShipment } from "../api";
import { parcelStore, type ParcelLookup } from "../savedParcels";

export interface ShipmentState {
  /** The newest result, from this session or from the saved parcel's cached timeline. */
  lookup?: ParcelLookup;
  /** True when `lookup` is a cached timeline that customs no longer lists. */
  isDelisted: boolean;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

export function useShipment(waybill: string): ShipmentState {
  const cachedTimeline = parcelStore.useRecord(waybill)?.timeline;
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery({
    queryKey: ["shipment", waybill],
    queryFn: () => fetchShipment(waybill),
  });

  const fetchedLookup =
    data === undefined
      ? undefined
      : { shipment: data, fetchedAt: new Date(dataUpdatedAt).toISOString() };
  const isCacheNewer =
    cachedTimeline !== undefined && Date.parse(cachedTimeline.fetchedAt) > dataUpdatedAt;
  const isDelisted = data === null && cachedTimeline !== undefined && !isCacheNewer;
  return {
    lookup: isCacheNewer || isDelisted ? cachedTimeline : fetchedLookup,
    isDelisted,
    error: useRequestError(error),
    isFetching,
    refetch,
  };
}
