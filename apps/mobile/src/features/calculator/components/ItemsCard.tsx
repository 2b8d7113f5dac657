import type { TariffRule } from "@tiba/core";
import { Fragment, type ReactElement } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import {
  ActionLine,
  AmountField,
  Card,
  DetailText,
  Divider,
  DoubleTapGuard,
  TextButton,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { CurrencyButton } from "../../rates";
import { MAX_PARCEL_ITEM_COUNT, type CalculatorValues } from "../calculatorForm";
import { GENERAL_CATEGORY } from "../categories";
import { CategoryField } from "./CategoryField";

export function ItemsCard({ rules }: { rules: TariffRule[] }): ReactElement {
  const { t } = useI18n();
  const { fields, append, remove } = useFieldArray<CalculatorValues>({ name: "items" });
  const currency = useWatch<CalculatorValues, "currency">({ name: "currency" });
  // One currency applies to the whole parcel, so only the first item offers the choice.
  const firstItemProps = {
    isLarge: true,
    hint: t("calculator.valueHint"),
    trailing: <CurrencyButton name="currency" amountNames={["items", "freight", "insurance"]} />,
  };

  return (
    <Card>
      {fields.map(({ id }, index) => {
        const name = t("calculator.itemNumber", { number: index + 1 });
        return (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            {fields.length > 1 && (
              <DoubleTapGuard key={fields.length}>
                <ActionLine
                  text={name}
                  label={t("common.remove")}
                  spokenLabel={t("common.deleteNamed", { name })}
                  tone="danger"
                  onPress={() => remove(index)}
                />
              </DoubleTapGuard>
            )}
            <AmountField
              name={`items.${index}.value`}
              label={t("calculator.goodsValue")}
              {...(index === 0 ? firstItemProps : { unit: currency })}
            />
            <CategoryField itemIndex={index} rules={rules} />
          </Fragment>
        );
      })}
      {fields.length < MAX_PARCEL_ITEM_COUNT ? (
        <TextButton
          icon="add-circle-outline"
          label={t("calculator.addItem")}
          onPress={() => append({ value: "", category: rules[0]?.category ?? GENERAL_CATEGORY })}
        />
      ) : (
        <DetailText>{t("calculator.itemLimit", { maxCount: MAX_PARCEL_ITEM_COUNT })}</DetailText>
      )}
    </Card>
  );
}
