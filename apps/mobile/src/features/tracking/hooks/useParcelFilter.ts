import { findParcelStatus, foldSearchText } from "@tiba/core";
import { useDeferredValue, useMemo, useState } from "react";
import type { SavedParcel } from "../savedParcels";

const MIN_SEARCHABLE_PARCEL_COUNT = 8;
const FILTER_NAMES = ["all", "yourTurn", "released"] as const;

type FilterName = (typeof FILTER_NAMES)[number];

interface ParcelFilter {
  matchingParcels: SavedParcel[];
  filters: { name: FilterName; parcelCount: number; isSelected: boolean; onPress: () => void }[];
  /** Undefined while the list is too short to need a search. */
  search?: { value: string; onChangeText: (query: string) => void };
}

function groupByFilter(parcels: SavedParcel[]): Record<FilterName, SavedParcel[]> {
  return {
    all: parcels,
    yourTurn: parcels.filter(
      ({ lastStatus = "" }) => findParcelStatus(lastStatus)?.nextActor === "recipient",
    ),
    released: parcels.filter((parcel) => parcel.isReleased),
  };
}

function searchParcels(parcels: SavedParcel[], query: string): SavedParcel[] {
  const foldedQuery = foldSearchText(query);
  const waybillQuery = foldedQuery.replace(/ /g, "").toUpperCase();
  return parcels.filter(
    ({ waybill, label = "" }) =>
      waybill.includes(waybillQuery) || foldSearchText(label).includes(foldedQuery),
  );
}

export function useParcelFilter(parcels: SavedParcel[]): ParcelFilter {
  const [selectedName, setSelectedName] = useState<FilterName>("all");
  const [query, setQuery] = useState("");
  const isSearchable = parcels.length >= MIN_SEARCHABLE_PARCEL_COUNT;
  const parcelsByFilter = useMemo(() => groupByFilter(parcels), [parcels]);

  // Deferred, so that the pill or the typed character is painted before the rows change.
  const filteredParcels = parcelsByFilter[useDeferredValue(selectedName)];
  const deferredQuery = useDeferredValue(isSearchable ? query : "");
  return {
    matchingParcels: useMemo(
      () => searchParcels(filteredParcels, deferredQuery),
      [filteredParcels, deferredQuery],
    ),
    filters: FILTER_NAMES.map((name) => ({
      name,
      parcelCount: parcelsByFilter[name].length,
      isSelected: name === selectedName,
      onPress: () => setSelectedName(name),
    })),
    search: isSearchable ? { value: query, onChangeText: setQuery } : undefined,
  };
}
