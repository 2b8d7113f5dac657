import { formatDecimal, parseAmount } from "@tiba/core";
import type { ReactElement } from "react";
import { useI18n, type Translator } from "../../i18n";
import { FormTextField, type FormTextFieldProps } from "./FormTextField";

/** Returns a message that names both readings of `text`, or undefined when it has only one. */
export function describeAmbiguousAmount(
  text: string,
  { t, locale }: Translator,
): string | undefined {
  const amount = parseAmount(text, locale);
  if (amount.kind !== "ambiguous") return undefined;
  return t("common.ambiguousAmount", {
    groupedReading: amount.groupedReading,
    decimalReading: formatDecimal(amount.decimalReading, locale, 0, 3),
  });
}

export function AmountField(props: FormTextFieldProps): ReactElement {
  const translator = useI18n();
  return (
    <FormTextField
      inputMode="decimal"
      describeError={(text) => describeAmbiguousAmount(text, translator)}
      {...props}
    />
  );
}
