import { calculateDefaultInsurance, formatEditableAmount, readAmountField } from "@tiba/core";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { ActionLine, AmountField, Card, ColumnGrid } from "../../../components";
import { useI18n } from "../../../i18n";
import { listValueFieldNames, type CalculatorValues } from "../calculatorForm";

export function ShippingCard(): ReactElement {
  const { t, locale } = useI18n();
  const { control, getValues, setValue, trigger } = useFormContext<CalculatorValues>();
  const currency = useWatch({ control, name: "currency" });

  async function fillDefaultInsurance(): Promise<void> {
    const { items, freight } = getValues();
    const valueNames = listValueFieldNames(getValues());
    if (!(await trigger([...valueNames, "freight"], { shouldFocus: true }))) return;
    const insurance = calculateDefaultInsurance(
      items.map((item) => readAmountField(item.value, locale)),
      readAmountField(freight, locale),
    );
    setValue("insurance", formatEditableAmount(insurance, locale), { shouldValidate: true });
  }

  return (
    <Card>
      <ColumnGrid minWidth={350}>
        <AmountField
          name="freight"
          nextName="insurance"
          label={t("calculator.freight")}
          unit={currency}
          placeholder="0"
        />
        <AmountField
          name="insurance"
          label={t("calculator.insurance")}
          unit={currency}
          placeholder="0"
        />
      </ColumnGrid>
      <ActionLine
        text={t("calculator.noInsurance")}
        label={t("calculator.useDefaultInsurance")}
        onPress={fillDefaultInsurance}
      />
    </Card>
  );
}
