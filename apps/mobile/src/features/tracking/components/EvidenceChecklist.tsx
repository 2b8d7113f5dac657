import type { ReactElement } from "react";
import { ListRow, RowGroup, SectionLabel } from "../../../components";
import { useI18n } from "../../../i18n";

const EVIDENCE_ITEMS = [
  { name: "invoice", icon: "receipt-outline" },
  { name: "payment", icon: "card-outline" },
  { name: "listing", icon: "link-outline" },
  { name: "identity", icon: "id-card-outline" },
] as const;

/** The documents that prove a parcel's value to customs. */
export function EvidenceChecklist(): ReactElement {
  const { t } = useI18n();
  return (
    <>
      <SectionLabel>{t("tracking.evidence.title")}</SectionLabel>
      <RowGroup>
        {EVIDENCE_ITEMS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="warning"
            title={t(`tracking.evidence.${name}.title`)}
            subtitle={t(`tracking.evidence.${name}.detail`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
