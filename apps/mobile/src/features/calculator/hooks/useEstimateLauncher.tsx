import {
  createCalculation,
  formatMoney,
  getJakartaDate,
  type CalculationFailure,
} from "@tiba/core";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";
import { BottomSheet, Button, SheetBody, ThemedText } from "../../../components";
import { useI18n, type Translator } from "../../../i18n";
import { useStackNavigation } from "../../../navigation/routes";
import { rateResource } from "../../rates";
import { tariffResource } from "../api";
import type { CalculatorSubmission } from "../calculatorForm";

function describeFailure(failure: CalculationFailure, { t, locale }: Translator): string {
  switch (failure.kind) {
    case "aboveValueLimit":
      return t("calculator.failures.aboveValueLimit.message", {
        value: formatMoney(failure.goodsValueUsd, "USD", locale),
        limit: formatMoney(failure.maxGoodsValueUsd, "USD", locale),
      });
    case "missingRate":
      return t("calculator.failures.missingRate.message", { currency: failure.currency });
    default:
      return t(`calculator.failures.${failure.kind}.message`);
  }
}

interface EstimateLauncher {
  /** Calculates with today's rates and rules, and opens the result or the reason why there is none. */
  openEstimate: (submission: CalculatorSubmission) => void;
  failureSheet: ReactElement | undefined;
}

export function useEstimateLauncher(): EstimateLauncher {
  const { t, locale } = useI18n();
  const navigation = useStackNavigation();
  const rates = rateResource.useCachedData() ?? [];
  const tariffRules = tariffResource.useCachedData() ?? [];
  const [failure, setFailure] = useState<CalculationFailure>();
  const closeSheet = (): void => setFailure(undefined);

  return {
    openEstimate({ input, carrierFees }) {
      Keyboard.dismiss();
      const outcome = createCalculation(input, carrierFees, {
        rates,
        tariffRules,
        calculationDate: getJakartaDate(),
      });
      if (outcome.kind === "calculation")
        navigation.navigate("Estimate", { estimateId: randomUUID(), calculation: outcome });
      else setFailure(outcome);
    },
    failureSheet: failure && (
      <BottomSheet
        title={t(`calculator.failures.${failure.kind}.title`)}
        footer={<Button label={t("calculator.dismissFailure")} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <SheetBody>
          <ThemedText color="secondaryText">{describeFailure(failure, { t, locale })}</ThemedText>
        </SheetBody>
      </BottomSheet>
    ),
  };
}
