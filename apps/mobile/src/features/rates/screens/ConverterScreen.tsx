import { findExchangeRate, formatFullDate, type ExchangeRate } from "@tiba/core";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  Button,
  Card,
  DetailText,
  EmptyState,
  Icon,
  IconButton,
  Notice,
  Row,
  ScrollBody,
  StackScreen,
  TextField,
  ThemedText,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { useStackNavigation, type StackScreenProps } from "../../../navigation/routes";
import { rateResource } from "../api";
import { CurrencyFlag } from "../components/CurrencyFlag";
import { OutdatedRateNotice } from "../components/OutdatedRateNotice";
import { RateHistoryCard } from "../components/RateHistoryCard";
import { getCurrencyName } from "../currencies";
import { toggleFavouriteCurrency, useFavouriteCurrencies } from "../favouriteCurrencies";
import { formatRateEquation } from "../formatRate";
import { useConversion, type ConversionField } from "../hooks/useConversion";

function ConverterField({
  currency,
  ...fieldProps
}: ConversionField & { label: string }): ReactElement {
  const currencyLabel = (
    <Row gap="sm" style={styles.currency}>
      <CurrencyFlag currency={currency} size={24} />
      <ThemedText variant="bodyBold" maxFontSizeMultiplier={1.3}>
        {currency}
      </ThemedText>
    </Row>
  );
  return (
    <TextField
      isLarge
      selectTextOnFocus
      inputMode="decimal"
      returnKeyType="done"
      placeholder="0"
      trailing={currencyLabel}
      {...fieldProps}
    />
  );
}

function Converter({ rate }: { rate: ExchangeRate }): ReactElement {
  const { t, locale } = useI18n();
  const navigation = useStackNavigation();
  const { currency } = rate;
  const { foreignField, rupiahField, foreignAmount } = useConversion(rate);
  const isFavourite = useFavouriteCurrencies().includes(currency);
  const openCalculator = (): void =>
    navigation.popTo("Tabs", { screen: "Calculator", params: { currency, value: foreignAmount } });

  return (
    <StackScreen
      title={getCurrencyName(currency, t)}
      action={
        <IconButton
          icon={isFavourite ? "star" : "star-outline"}
          label={t(isFavourite ? "rates.removeFavourite" : "rates.addFavourite")}
          onPress={() => toggleFavouriteCurrency(currency)}
        />
      }
      footer={
        <Button
          icon="calculator-outline"
          label={t("rates.estimateDuty")}
          onPress={openCalculator}
        />
      }
    >
      <ScrollBody>
        <OutdatedRateNotice rate={rate} />
        <Card>
          <ConverterField label={t("rates.amount")} {...foreignField} />
          <Row gap="sm" style={styles.equation}>
            <Icon name="swap-vertical" color="primary" size={18} />
            <DetailText>
              {t("rates.rateAsOf", {
                rate: formatRateEquation(rate, locale),
                date: formatFullDate(rate.validFrom, locale),
              })}
            </DetailText>
          </Row>
          <ConverterField label={t("rates.inRupiah")} {...rupiahField} />
        </Card>
        <RateHistoryCard rate={rate} />
        <Notice
          icon="information-circle-outline"
          tone="primary"
          message={t("rates.weeklyRateNote")}
        />
      </ScrollBody>
    </StackScreen>
  );
}

export function ConverterScreen({ route }: StackScreenProps<"Converter">): ReactElement {
  const { t } = useI18n();
  const rate = findExchangeRate(rateResource.useCachedData() ?? [], route.params.currency);
  if (rate) return <Converter rate={rate} />;
  return (
    <StackScreen title={route.params.currency}>
      <ScrollBody>
        <EmptyState
          icon="cash-outline"
          title={t("rates.unlisted.title")}
          message={t("rates.unlisted.message")}
        />
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  currency: { paddingHorizontal: 10 },
  equation: { justifyContent: "center" },
});
