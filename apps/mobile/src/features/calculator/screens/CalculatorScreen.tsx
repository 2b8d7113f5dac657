import {
  findExchangeRate,
  formatFullDate,
  getJakartaDate,
  listEffectiveRules,
  type ExchangeRate,
  type TariffRule,
} from "@tiba/core";
import type { ReactElement } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { Button, EmptyState, IconButton, PendingRequest, TabScreen } from "../../../components";
import { useI18n } from "../../../i18n";
import {
  useStackNavigation,
  type TabRoutes,
  type TabScreenProps,
} from "../../../navigation/routes";
import { hasErrorKind } from "../../../services/http/requestError";
import { formatRateEquation, OutdatedRateNotice, rateResource } from "../../rates";
import { tariffResource } from "../api";
import { CarrierFeesCard } from "../components/CarrierFeesCard";
import { DisclaimedBody } from "../components/DisclaimedBody";
import { ItemsCard } from "../components/ItemsCard";
import { ShippingCard } from "../components/ShippingCard";
import { focusFirstError, storeLastChoices, useCalculatorForm } from "../hooks/useCalculatorForm";
import { useEstimateLauncher } from "../hooks/useEstimateLauncher";

function SavedEstimatesButton(): ReactElement {
  const { t } = useI18n();
  const navigation = useStackNavigation();
  return (
    <IconButton
      icon="bookmarks-outline"
      label={t("estimate.savedTitle")}
      onPress={() => navigation.navigate("SavedEstimates")}
    />
  );
}

interface EnabledCalculatorProps {
  rates: ExchangeRate[];
  rules: TariffRule[];
  prefill: TabRoutes["Calculator"];
}

function EnabledCalculator({ rates, rules, prefill }: EnabledCalculatorProps): ReactElement {
  const { t, locale } = useI18n();
  const form = useCalculatorForm(rules, prefill);
  const { openEstimate, failureSheet } = useEstimateLauncher();
  const currency = useWatch({ control: form.control, name: "currency" });
  // For rupiah the USD rate is the relevant one: the value limits are set in USD.
  const rate = findExchangeRate(rates, currency === "IDR" ? "USD" : currency);
  const subtitle = rate
    ? t("rates.rateAsOf", {
        rate: formatRateEquation(rate, locale),
        date: formatFullDate(rate.validFrom, locale),
      })
    : t("calculator.failures.missingRate.title");

  const submitForm = form.handleSubmit(
    (submission) => {
      storeLastChoices(submission);
      openEstimate(submission);
    },
    () => focusFirstError(form),
  );

  return (
    <TabScreen
      title={t("calculator.title")}
      subtitle={subtitle}
      action={<SavedEstimatesButton />}
      footer={<Button label={t("calculator.calculate")} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <DisclaimedBody>
          {rate && <OutdatedRateNotice rate={rate} />}
          <ItemsCard rules={rules} />
          <ShippingCard />
          <CarrierFeesCard />
        </DisclaimedBody>
      </FormProvider>
      {failureSheet}
    </TabScreen>
  );
}

export function CalculatorScreen({ route }: TabScreenProps<"Calculator">): ReactElement {
  const { t } = useI18n();
  const rates = rateResource.useResource();
  const tariffs = tariffResource.useResource();
  if (rates.data && tariffs.data) {
    return (
      <EnabledCalculator
        rates={rates.data}
        rules={listEffectiveRules(tariffs.data, getJakartaDate())}
        prefill={route.params}
      />
    );
  }

  const error = rates.error ?? tariffs.error;
  const retryRequests = (): Promise<unknown> => Promise.all([rates.refetch(), tariffs.refetch()]);
  return (
    <TabScreen
      title={t("calculator.title")}
      subtitle={t("calculator.noRates")}
      action={<SavedEstimatesButton />}
    >
      <DisclaimedBody>
        {hasErrorKind(error, "offline") ? (
          <EmptyState
            icon="cloud-download-outline"
            title={t("calculator.offline.title")}
            message={t("calculator.offline.message")}
          >
            <Button icon="refresh" label={t("common.retry")} onPress={retryRequests} />
          </EmptyState>
        ) : (
          <PendingRequest error={error} lineCounts={[7, 4, 1]} onRetry={retryRequests} />
        )}
      </DisclaimedBody>
    </TabScreen>
  );
}
