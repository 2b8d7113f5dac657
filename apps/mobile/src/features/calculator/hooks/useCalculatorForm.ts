import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { formatAmount, type TariffRule } from "@tiba/core";
import { useEffect, useMemo } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { getCurrentLocale, useI18n } from "../../../i18n";
import type { TabRoutes } from "../../../navigation/routes";
import { createValueStore } from "../../../services/storage/valueStore";
import {
  createCalculatorSchema,
  type CalculatorSubmission,
  type CalculatorValues,
} from "../calculatorForm";
import { GENERAL_CATEGORY } from "../categories";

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
): UseFormReturn<CalculatorValues, unknown, CalculatorSubmission> {
  const { locale } = useI18n();
  const lastChoices = lastChoiceStore.getValue();
  const initialRule = rules.find((rule) => rule.category === lastChoices.category) ?? rules[0];
  const form = useForm({
    resolver: useMemo(() => standardSchemaResolver(createCalculatorSchema(locale)), [locale]),
    defaultValues: {
      currency: lastChoices.currency,
      items: [{ value: "", category: initialRule?.category ?? GENERAL_CATEGORY }],
      freight: "",
      insurance: "",
      carrierFees: "",
    },
  });

  const { setValue } = form;
  useEffect(() => {
    if (!prefill) return;
    setValue("currency", prefill.currency);
    if (prefill.value)
      setValue("items.0.value", formatAmount(prefill.value, getCurrentLocale()), {
        shouldValidate: true,
      });
  }, [prefill, setValue]);

  return form;
}
