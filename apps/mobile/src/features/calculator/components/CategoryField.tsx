import { createCategorySearch, formatPercentage, type TariffRule } from "@tiba/core";
import { useMemo, useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  ChoiceSheet,
  DetailText,
  Icon,
  IconTile,
  Notice,
  SelectField,
  ToneBadge,
  useDisclosure,
  useIsNarrow,
  type ChoiceHandlers,
} from "../../../components";
import { useI18n } from "../../../i18n";
import type { CalculatorValues } from "../calculatorForm";
import { GENERAL_CATEGORY, getCategoryIcon, getCategoryName } from "../categories";

function CategorySheet({
  rules,
  ...handlers
}: ChoiceHandlers & { rules: TariffRule[] }): ReactElement {
  const { t, locale } = useI18n();
  const [query, setQuery] = useState("");
  const searchCategories = useMemo(() => createCategorySearch(rules), [rules]);
  const matchingRules = searchCategories(query);
  const hasMatch = matchingRules.length > 0;
  const listedRules = hasMatch
    ? matchingRules
    : rules.filter((rule) => rule.category === GENERAL_CATEGORY);

  return (
    <ChoiceSheet
      title={t("calculator.category")}
      search={{
        label: t("calculator.searchCategories"),
        placeholder: t("calculator.categoryExamples"),
        value: query,
        onChangeText: setQuery,
      }}
      header={
        hasMatch ? (
          <DetailText variant="caption" style={styles.columnLabel}>
            {t("levies.duty")}
          </DetailText>
        ) : (
          <Notice icon="bulb-outline" tone="primary" message={t("calculator.noCategoryMatch")} />
        )
      }
      choices={listedRules.map(({ category, examples, dutyRate }) => ({
        value: category,
        title: getCategoryName(category, rules, locale),
        subtitle: examples?.[locale],
        leading: <IconTile icon={getCategoryIcon(category)} tone="accent" />,
        trailingText: formatPercentage(dutyRate, locale),
      }))}
      {...handlers}
    />
  );
}

export function CategoryField({
  itemIndex,
  rules,
}: {
  itemIndex: number;
  rules: TariffRule[];
}): ReactElement {
  const { t, locale } = useI18n();
  const name = `items.${itemIndex}.category` as const;
  const { value: category, onChange } = useController<CalculatorValues, typeof name>({
    name,
  }).field;
  const sheet = useDisclosure();
  const isNarrow = useIsNarrow();
  const rule = rules.find((candidate) => candidate.category === category);
  return (
    <>
      <SelectField
        label={t("calculator.category")}
        valueText={getCategoryName(category, rules, locale)}
        leading={<Icon name={getCategoryIcon(category)} color="accent" />}
        trailing={
          rule &&
          !isNarrow && (
            <ToneBadge
              tone="accent"
              label={t("calculator.dutyBadge", { rate: formatPercentage(rule.dutyRate, locale) })}
            />
          )
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <CategorySheet
          rules={rules}
          selectedValue={category}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ columnLabel: { textAlign: "right" } });
