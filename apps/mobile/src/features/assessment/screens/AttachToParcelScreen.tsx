import { formatRupiah } from "@tiba/core";
import type { ReactElement } from "react";
import {
  Button,
  EmptyState,
  ListBody,
  ListRow,
  RowGroup,
  RowGroupCell,
  SectionLabel,
  StackScreen,
} from "../../../components";
import { useI18n } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation/routes";
import { showSnackbar } from "../../../services/snackbar";
import { describeGoods } from "../../calculator";
import { ParcelRow, useSortedParcels, type SavedParcel } from "../../tracking";
import { attachmentStore } from "../attachments";

export function AttachToParcelScreen({
  route,
  navigation,
}: StackScreenProps<"AttachToParcel">): ReactElement {
  const { t, locale } = useI18n();
  const { calculation } = route.params;
  const parcels = useSortedParcels("lastOpenedAt");

  async function attachToParcel({ id, waybill }: SavedParcel): Promise<void> {
    const previousCalculation = attachmentStore.getRecords().get(id);
    if (!(await attachmentStore.updateRecord(id, () => calculation))) return;
    showSnackbar({
      message: t("attachment.attached"),
      action: {
        label: t("common.undo"),
        onPress: () => attachmentStore.updateRecord(id, () => previousCalculation),
      },
    });
    navigation.replace("TrackingResult", { waybill });
  }

  return (
    <StackScreen title={t("attachment.title")}>
      <ListBody
        header={
          <>
            <RowGroup>
              <ListRow
                icon="calculator-outline"
                tone="accent"
                title={formatRupiah(calculation.estimate.total, locale)}
                subtitle={describeGoods(calculation, locale)}
              />
            </RowGroup>
            {parcels.length > 0 && <SectionLabel>{t("attachment.chooseParcel")}</SectionLabel>}
          </>
        }
        data={parcels}
        renderItem={({ item, index }) => (
          <RowGroupCell isFirst={index === 0} isLast={index === parcels.length - 1}>
            <ParcelRow parcel={item} onPress={() => attachToParcel(item)} />
          </RowGroupCell>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="cube-outline"
            title={t("tracking.noSaved.title")}
            message={t("attachment.noParcels")}
          >
            <Button
              label={t("tracking.title")}
              onPress={() => navigation.popTo("Tabs", { screen: "Track" })}
            />
          </EmptyState>
        }
      />
    </StackScreen>
  );
}
