import type { ReactElement } from "react";
import { DetailText, Icon, ListRow, Row, ThemedText } from "../../../components";
import { useI18n } from "../../../i18n";
import type { SavedParcel } from "../savedParcels";
import { formatCheckTime, getStatusAppearance } from "../statusPresentation";

interface ParcelRowProps {
  parcel: SavedParcel;
  hasCheckTime?: boolean;
  onPress: () => void;
}

export function ParcelRow({ parcel, hasCheckTime, onPress }: ParcelRowProps): ReactElement {
  const { t, locale } = useI18n();
  const { group, icon, tone } = getStatusAppearance(parcel.lastStatus);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={parcel.label ?? parcel.waybill}
      subtitle={parcel.label && parcel.waybill}
      badge={{ label: t(`tracking.groups.${group}`), tone }}
      onPress={onPress}
    >
      {hasCheckTime && parcel.lastCheckedAt ? (
        <DetailText>
          {t("tracking.checkedAt", { time: formatCheckTime(parcel.lastCheckedAt, locale) })}
        </DetailText>
      ) : null}
      {parcel.hasUnseenChange && (
        <Row gap="xs">
          <Icon name="ellipse" color="primary" size={9} />
          <ThemedText variant="smallBold" color="primary">
            {t("tracking.newStatus")}
          </ThemedText>
        </Row>
      )}
    </ListRow>
  );
}
