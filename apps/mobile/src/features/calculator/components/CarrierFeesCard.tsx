import type { ReactElement } from "react";
import {
  AmountField,
  Card,
  DetailText,
  Icon,
  ListRow,
  Row,
  RowGroup,
  useDisclosure,
} from "../../../components";
import { useI18n } from "../../../i18n";

/** Stays open once opened, so that a typed fee is never hidden. */
export function CarrierFeesCard(): ReactElement {
  const { t } = useI18n();
  const section = useDisclosure();
  if (section.isOpen) {
    return (
      <Card>
        <AmountField
          autoFocus
          name="carrierFees"
          label={t("calculator.carrierFees")}
          hint={t("calculator.carrierFeesHint")}
          unit="IDR"
        />
      </Card>
    );
  }
  const optionalLabel = (
    <Row gap="sm">
      <DetailText>{t("common.optional")}</DetailText>
      <Icon name="chevron-down" size={18} />
    </Row>
  );
  return (
    <RowGroup>
      <ListRow
        title={t("calculator.carrierFees")}
        trailing={optionalLabel}
        onPress={section.open}
      />
    </RowGroup>
  );
}
