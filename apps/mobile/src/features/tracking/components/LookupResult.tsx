import { formatEventTime } from "@tiba/core";
import type { ComponentType, ReactElement } from "react";
import {
  IconButton,
  ListRow,
  Notice,
  RequestErrorNotice,
  RequestErrorState,
  RowGroup,
  Skeleton,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { useStackNavigation } from "../../../navigation/routes";
import { copyText } from "../../../services/systemActions";
import type { ShipmentState } from "../hooks/useShipment";
import { parcelStore } from "../savedParcels";
import { AssessmentCard, type EstimateLineProps } from "./AssessmentCard";
import { ShipmentDetails } from "./ShipmentDetails";
import { ShipmentNotFound } from "./ShipmentNotFound";

const OFFICIAL_TRACKING_URL = "https://www.beacukai.go.id/barangkiriman";

interface LookupResultProps extends ShipmentState {
  waybill: string;
  EstimateLine: ComponentType<EstimateLineProps>;
}

/** The body of Tracking Result in each state of the lookup. */
export function LookupResult({
  waybill,
  lookup,
  isDelisted,
  error,
  refetch,
  EstimateLine,
}: LookupResultProps): ReactElement {
  const { t, locale } = useI18n();
  const navigation = useStackNavigation();
  const isSaved = parcelStore.useRecord(waybill) !== undefined;

  if (!lookup && !error) return <Skeleton lineCounts={[5, 3, 6]} />;
  if (!lookup) {
    return (
      <>
        <RowGroup>
          <ListRow
            icon="cube-outline"
            title={waybill}
            trailing={
              <IconButton
                icon="copy-outline"
                size={20}
                label={t("common.copyNumber")}
                onPress={() => copyText(waybill)}
              />
            }
          />
        </RowGroup>
        <RequestErrorState error={error} officialUrl={OFFICIAL_TRACKING_URL} onRetry={refetch} />
      </>
    );
  }

  const checkTimeText = t("common.lastChecked", {
    time: formatEventTime(lookup.fetchedAt, locale),
  });
  return (
    <>
      {error && (
        <RequestErrorNotice
          error={error}
          message={checkTimeText}
          officialUrl={OFFICIAL_TRACKING_URL}
          onRetry={refetch}
        />
      )}
      {isDelisted && (
        <Notice
          icon="archive-outline"
          tone="neutral"
          title={t("tracking.delisted")}
          message={checkTimeText}
        />
      )}
      {lookup.shipment ? (
        <ShipmentDetails shipment={lookup.shipment} EstimateLine={EstimateLine} />
      ) : (
        <>
          <ShipmentNotFound waybill={waybill} />
          {isSaved && (
            <AssessmentCard
              shipment={{ waybill, carrier: "", events: [] }}
              EstimateLine={EstimateLine}
            />
          )}
        </>
      )}
      <Notice
        icon="shield-outline"
        tone="warning"
        title={t("tracking.paymentWarning.title")}
        message={t("tracking.paymentWarning.message")}
        action={{
          label: t("paymentCheck.open"),
          onPress: () => navigation.navigate("PaymentCheck", { waybill }),
        }}
      />
    </>
  );
}
