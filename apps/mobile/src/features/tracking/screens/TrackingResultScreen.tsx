import { parseWaybill } from "@tiba/core";
import { randomUUID } from "expo-crypto";
import { useEffect, type ComponentType, type ReactElement } from "react";
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  NameSheet,
  RowGroup,
  ScrollBody,
  StackScreen,
  useDisclosure,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { useStackNavigation } from "../../../navigation/routes";
import { getPlatformAdapters } from "../../../services/platformAdapters";
import { hideSnackbarMessage, showSnackbar } from "../../../services/snackbar";
import type { EstimateLineProps } from "../components/AssessmentCard";
import { LookupResult } from "../components/LookupResult";
import { useShipment } from "../hooks/useShipment";
import { MAX_SAVED_PARCEL_COUNT, parcelStore, patchParcel, saveParcel } from "../savedParcels";
import { formatShipmentSummary } from "../statusPresentation";

interface TrackingResultProps {
  waybill: string;
  /** Shown at the end of the assessment card. */
  EstimateLine: ComponentType<EstimateLineProps>;
}

function EditNumberButton({ waybillText }: { waybillText: string }): ReactElement {
  const { t } = useI18n();
  const navigation = useStackNavigation();
  return (
    <Button
      isSecondary
      label={t("tracking.editNumber")}
      onPress={() =>
        navigation.popTo("Tabs", { screen: "Track", params: { waybillText, editId: randomUUID() } })
      }
    />
  );
}

function ValidWaybillResult({ waybill, EstimateLine }: TrackingResultProps): ReactElement {
  const { t, locale } = useI18n();
  const parcel = parcelStore.useRecord(waybill);
  const shipmentState = useShipment(waybill);
  const nameSheet = useDisclosure();
  const { lookup, isFetching, refetch } = shipmentState;
  const shipment = lookup?.shipment;
  const name = parcel?.label ?? waybill;
  const renameLabel = t(parcel?.label ? "common.rename" : "common.addName");

  useEffect(() => {
    void patchParcel(waybill, { lastOpenedAt: new Date().toISOString(), hasUnseenChange: false });
  }, [waybill, parcel?.lastStatus, parcel?.lastStatusAt]);

  // That snackbar's action opens this screen's sheet.
  useEffect(() => () => hideSnackbarMessage(t("tracking.numberSaved")), [t]);

  async function saveNumber(): Promise<void> {
    const outcome = await saveParcel(waybill, lookup);
    if (outcome === "saved")
      showSnackbar({
        message: t("tracking.numberSaved"),
        action: { label: renameLabel, onPress: nameSheet.open },
      });
    if (outcome === "duplicate") showSnackbar({ message: t("tracking.alreadySaved", { name }) });
    if (outcome === "limitReached")
      showSnackbar({ message: t("tracking.limitReached", { maxCount: MAX_SAVED_PARCEL_COUNT }) });
  }

  const shareButton = shipment && (
    <IconButton
      icon="share-outline"
      label={t("tracking.share")}
      onPress={() =>
        getPlatformAdapters().shareText(formatShipmentSummary(shipment, { t, locale }))
      }
    />
  );
  const footer = (
    <>
      {!shipment && <EditNumberButton waybillText={waybill} />}
      {(shipment ?? parcel) && (
        <Button
          isSecondary={!parcel}
          icon="refresh"
          label={t("common.refresh")}
          isBusy={isFetching}
          onPress={refetch}
        />
      )}
      {!parcel && (
        <Button
          isSecondary={!lookup}
          icon="bookmark-outline"
          label={t("tracking.saveNumber")}
          onPress={saveNumber}
        />
      )}
    </>
  );

  return (
    <StackScreen
      title={parcel?.label ?? t("tracking.resultTitle")}
      action={shareButton}
      footer={footer}
    >
      <ScrollBody onRefresh={refetch}>
        <LookupResult waybill={waybill} EstimateLine={EstimateLine} {...shipmentState} />
        {parcel && (
          <RowGroup>
            <ListRow icon="create-outline" title={renameLabel} onPress={nameSheet.open} />
            <ListRow
              icon="trash-outline"
              tone="danger"
              title={t("tracking.removeSaved")}
              onPress={() =>
                parcelStore.deleteWithUndo(waybill, t("common.deletedNamed", { name }))
              }
            />
          </RowGroup>
        )}
      </ScrollBody>
      {nameSheet.isOpen && (
        <NameSheet
          title={renameLabel}
          placeholder={t("tracking.namePlaceholder")}
          initialName={parcel?.label}
          onSave={(label) => patchParcel(waybill, { label })}
          onClose={nameSheet.close}
        />
      )}
    </StackScreen>
  );
}

/** `waybill` can be invalid only when it comes from a link. */
export function TrackingResultScreen(props: TrackingResultProps): ReactElement {
  const { t } = useI18n();
  const waybill = parseWaybill(props.waybill);
  if (waybill.kind === "valid") return <ValidWaybillResult {...props} waybill={waybill.value} />;
  return (
    <StackScreen
      title={t("tracking.resultTitle")}
      footer={<EditNumberButton waybillText={props.waybill} />}
    >
      <ScrollBody>
        <EmptyState
          icon="link-outline"
          tone="warning"
          title={t("tracking.invalidLink")}
          message={t(`tracking.waybillErrors.${waybill.reason}`)}
        />
      </ScrollBody>
    </StackScreen>
  );
}
