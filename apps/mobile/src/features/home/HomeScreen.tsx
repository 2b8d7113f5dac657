import type { ReactElement } from "react";
import {
  BrandMark,
  GradientCard,
  ListRow,
  Notice,
  OfflineBanner,
  RowGroup,
  ScrollBody,
  SectionLabel,
  StorageFaultNotices,
  TabScreen,
  ThemedText,
} from "../../components";
import { useI18n } from "../../i18n";
import { useStackNavigation, type TabScreenProps } from "../../navigation/routes";
import { useTabPreloading } from "../../navigation/useTabPreloading";
import { ParcelRow, useSortedParcels, useWaybillEntry, WaybillField } from "../tracking";
import { ServiceTiles } from "./ServiceTiles";

const RECENT_PARCEL_COUNT = 3;

function TrackingCard(): ReactElement {
  const { t } = useI18n();
  const entry = useWaybillEntry();
  return (
    <GradientCard watermark="cube">
      <ThemedText role="heading" variant="heading" color="onGradient">
        {t("home.question")}
      </ThemedText>
      <WaybillField
        entry={entry}
        isLabelHidden
        icon="search-outline"
        placeholder={t("tracking.waybillLabel")}
      />
      {entry.error ? (
        <Notice isAlert icon="alert-circle" tone="danger" message={entry.error} />
      ) : null}
    </GradientCard>
  );
}

function RecentParcels(): ReactElement {
  const { t } = useI18n();
  const navigation = useStackNavigation();
  const parcels = useSortedParcels("lastOpenedAt").slice(0, RECENT_PARCEL_COUNT);
  return (
    <RowGroup>
      {parcels.map((parcel) => (
        <ParcelRow
          key={parcel.waybill}
          parcel={parcel}
          onPress={() => navigation.navigate("TrackingResult", { waybill: parcel.waybill })}
        />
      ))}
      {parcels.length === 0 && (
        <ListRow
          icon="bookmark-outline"
          tone="neutral"
          title={t("home.noParcels")}
          subtitle={t("home.noParcelsDetail")}
        />
      )}
    </RowGroup>
  );
}

export function HomeScreen({ navigation }: TabScreenProps<"Home">): ReactElement {
  const { t } = useI18n();
  useTabPreloading(navigation);
  return (
    <TabScreen title="Tiba" subtitle={t("home.subtitle")} leading={<BrandMark size={40} />}>
      <ScrollBody>
        <OfflineBanner />
        <StorageFaultNotices />
        <TrackingCard />
        <ServiceTiles />
        <SectionLabel>{t("home.recentParcels")}</SectionLabel>
        <RecentParcels />
      </ScrollBody>
    </TabScreen>
  );
}
