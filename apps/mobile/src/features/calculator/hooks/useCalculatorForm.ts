import { formatEditableAmount, type TariffRule } from "@tiba/core";
import { useEffect, useEffectEvent } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { useI18n } from "../../../i18n";
import { useLocalizedResolver } from "../../../i18n/useLocalizedResolver";
import type { TabRoutes } from "../../../navigation/routes";
import { createValueStore } from "../../../services/storage/valueStore";
import {
  createCalculatorSchema,
  listValueFieldNames,
  type CalculatorSubmission,
  type CalculatorValues,
} from "../calculatorForm";
import { GENERAL_CATEGORY } from "../categories";

type CalculatorForm = UseFormReturn<CalculatorValues, unknown, CalculatorSubmission>;

const lastChoiceStore = createValueStore({
  name: "calculatorChoices",
  schema: z.object({ currency: z.string(), category: z.string().optional() }),
  defaultValue: { currency: "USD" },
});

export function storeLastChoices({ input }: CalculatorSubmission): void {
  void lastChoiceStore.setValue({ currency: input.currency, category: input.items[0]?.category });
}

/** Starts from the last used currency and category. `prefill` comes from the converter. */
export function useCalculatorForm(
  rules: TariffRule[],
  prefill: TabRoutes["Calculator"],
): CalculatorForm {
  const { locale } = useI18n();
  const lastChoices = lastChoiceStore.getValue();
  const initialRule = rules.find((rule) => rule.category === lastChoices.category) ?? rules[0];
  const category = initialRule?.category ?? GENERAL_CATEGORY;
  const buildCalculatorValues = (currency: string, value: string): CalculatorValues => ({
    currency,
    items: [{ value, category }],
    freight: "",
    insurance: "",
    carrierFees: "",
  });
  const form = useForm({
    resolver: useLocalizedResolver(createCalculatorSchema),
    defaultValues: buildCalculatorValues(lastChoices.currency, ""),
    // The default follows registration order, in which an added item comes after Freight.
    shouldFocusError: false,
  });

  // Replaces every field, because earlier amounts may be in another currency.
  const applyPrefill = useEffectEvent((currency: string, value?: string) =>
    form.reset(buildCalculatorValues(currency, value ? formatEditableAmount(value, locale) : "")),
  );
  useEffect(() => {
    if (prefill) applyPrefill(prefill.currency, prefill.value);
  }, [prefill]);

  return form;
}

export function focusFirstError({ getValues, getFieldState, setFocus }: CalculatorForm): void {
  const fieldNames = [
    ...listValueFieldNames(getValues()),
    "freight",
    "insurance",
    "carrierFees",
  ] as const;
  const invalidName = fieldNames.find((name) => getFieldState(name).invalid);
  if (invalidName) setFocus(invalidName);
}
