import { memo, type ReactElement } from "react";
import {
  EmptyState,
  ListBody,
  OfflineBanner,
  Pill,
  PillGroup,
  RowGroupCell,
  SearchInput,
  SectionLabel,
  SwipeToDelete,
  TabScreen,
  type RowPosition,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { useStackNavigation, type TabScreenProps } from "../../../navigation/routes";
import { showSnackbar } from "../../../services/snackbar";
import { ParcelRow } from "../components/ParcelRow";
import { WaybillForm } from "../components/WaybillForm";
import { useParcelFilter } from "../hooks/useParcelFilter";
import { listActiveParcels, refreshParcels } from "../refreshParcels";
import { parcelStore, useSortedParcels, type SavedParcel } from "../savedParcels";

const SavedParcelCell = memo(function SavedParcelCell({
  parcel,
  ...position
}: RowPosition & { parcel: SavedParcel }): ReactElement {
  const { t } = useI18n();
  const navigation = useStackNavigation();
  const { waybill, label: name = waybill } = parcel;
  return (
    <RowGroupCell {...position}>
      <SwipeToDelete
        name={name}
        onDelete={() => parcelStore.deleteWithUndo(waybill, t("common.deletedNamed", { name }))}
      >
        <ParcelRow
          parcel={parcel}
          hasCheckTime
          onPress={() => navigation.navigate("TrackingResult", { waybill })}
        />
      </SwipeToDelete>
    </RowGroupCell>
  );
});

export function TrackParcelScreen({ route }: TabScreenProps<"Track">): ReactElement {
  const { t } = useI18n();
  const parcels = useSortedParcels("createdAt");
  const { matchingParcels, filters, search } = useParcelFilter(parcels);

  async function refreshActiveParcels(): Promise<void> {
    const failureCount = await refreshParcels(listActiveParcels());
    if (failureCount > 0)
      showSnackbar({ message: t("tracking.refreshFailed", { count: failureCount }) });
  }

  const header = (
    <>
      <OfflineBanner />
      <WaybillForm key={route.params?.editId} initialText={route.params?.waybillText} />
      <SectionLabel>{t("tracking.savedNumbers")}</SectionLabel>
      {search && <SearchInput label={t("tracking.searchSaved")} {...search} />}
      {parcels.length > 0 && (
        <PillGroup label={t("tracking.savedNumbers")}>
          {filters.map(({ name, parcelCount, ...pillProps }) => (
            <Pill
              key={name}
              label={`${t(`tracking.filters.${name}`)} ${parcelCount}`}
              {...pillProps}
            />
          ))}
        </PillGroup>
      )}
    </>
  );
  const emptyState =
    parcels.length === 0 ? (
      <EmptyState
        icon="bookmark-outline"
        title={t("tracking.noSaved.title")}
        message={t("tracking.noSaved.message")}
      />
    ) : (
      <EmptyState
        icon="search-outline"
        title={t("tracking.noMatch.title")}
        message={t("tracking.noMatch.message")}
      />
    );

  return (
    <TabScreen title={t("tracking.title")} subtitle={t("tracking.subtitle")}>
      <ListBody
        header={header}
        data={matchingParcels}
        initialNumToRender={5}
        renderItem={({ item, index }) => (
          <SavedParcelCell
            parcel={item}
            isFirst={index === 0}
            isLast={index === matchingParcels.length - 1}
          />
        )}
        ListEmptyComponent={emptyState}
        onRefresh={refreshActiveParcels}
      />
    </TabScreen>
  );
}
