import type { DeclarationContent } from "@tiba/core";
import type { ReactElement } from "react";
import { ListRow, RowGroup, ThemedText } from "../../../components";
import { useI18n } from "../../../i18n";
import type { DeclarationValues } from "../declarationForm";
import { describeEntry } from "../describeEntry";

interface SummaryProps {
  declaration: DeclarationValues | DeclarationContent;
}

const QUESTION_NAMES = ["restrictedGoods", "cashOverLimit"] as const;

export function DeclaredGoods({ declaration }: SummaryProps): ReactElement {
  const { t, locale } = useI18n();
  const formatAnswer = (answer: boolean | null): string =>
    answer === null ? "–" : t(answer ? "common.yes" : "common.no");
  return (
    <RowGroup>
      {declaration.items.length === 0 && (
        <ListRow icon="bag-handle-outline" tone="neutral" title={t("declarations.noItems")} />
      )}
      {declaration.items.map((item, index) => (
        <ListRow key={index} {...describeEntry(item, { t, locale })} />
      ))}
      {QUESTION_NAMES.map((name) => (
        <ListRow
          key={name}
          icon={name === "restrictedGoods" ? "leaf-outline" : "cash-outline"}
          tone={declaration[name] ? "danger" : "neutral"}
          title={t(`declarations.${name}.label`)}
          trailing={<ThemedText variant="bodyBold">{formatAnswer(declaration[name])}</ThemedText>}
        />
      ))}
    </RowGroup>
  );
}

export function DeclaredDevices({ declaration }: SummaryProps): ReactElement {
  const { t, locale } = useI18n();
  return (
    <RowGroup>
      {declaration.devices.length === 0 && (
        <ListRow icon="phone-portrait-outline" tone="neutral" title={t("declarations.noDevices")} />
      )}
      {declaration.devices.map((device, index) => (
        <ListRow key={index} {...describeEntry(device, { t, locale })} />
      ))}
    </RowGroup>
  );
}
