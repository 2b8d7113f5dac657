import type { ReactElement } from "react";
import { ScrollBody, StackScreen } from "../../../components";
import { useI18n } from "../../../i18n";
import { TopicCard } from "../components/TopicCard";

const TERMS = [
  { name: "awb", icon: "barcode-outline", tone: "primary" },
  { name: "cif", icon: "cube-outline", tone: "primary" },
  { name: "ppn", icon: "pricetag-outline", tone: "accent" },
  { name: "pph", icon: "pricetags-outline", tone: "accent" },
  { name: "sppbmcp", icon: "receipt-outline", tone: "success" },
  { name: "billingCode", icon: "card-outline", tone: "success" },
  { name: "lartas", icon: "hand-left-outline", tone: "warning" },
] as const;

export function GlossaryScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <StackScreen title={t("glossary.title")}>
      <ScrollBody>
        {TERMS.map(({ name, ...appearance }) => (
          <TopicCard
            key={name}
            {...appearance}
            title={t(`glossary.${name}.term`)}
            text={t(`glossary.${name}.meaning`)}
          />
        ))}
      </ScrollBody>
    </StackScreen>
  );
}
