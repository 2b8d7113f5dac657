import {
  findExchangeRate,
  formatCompactDate,
  formatFullDate,
  getJakartaDate,
  getQuotedUnitCount,
  isRateOutdated,
  type ExchangeRate,
} from "@tiba/core";
import { memo, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  Column,
  DetailText,
  EmptyState,
  ListBody,
  ListRow,
  Row,
  RowGroupCell,
  SearchInput,
  SectionLabel,
  ThemedText,
  ToneBadge,
  type RowPosition,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { useStackNavigation } from "../../../navigation/routes";
import { SPACING } from "../../../theme";
import { getCurrencyName, useCurrencySearch } from "../currencies";
import { useFavouriteCurrencies } from "../favouriteCurrencies";
import { formatQuote, formatRateChange } from "../formatRate";
import { CurrencyFlag } from "./CurrencyFlag";

interface RateCellProps extends RowPosition {
  rate: ExchangeRate;
  sectionTitle: string;
}

const RateCell = memo(function RateCell({
  rate,
  sectionTitle,
  isFirst,
  isLast,
}: RateCellProps): ReactElement {
  const { t, locale } = useI18n();
  const navigation = useStackNavigation();
  const { currency, ratePerUnit, changePerUnit } = rate;
  const name = getCurrencyName(currency, t);
  const unitCount = getQuotedUnitCount(currency);
  const figures = (
    <Column style={styles.figures}>
      <ThemedText variant="bodyBold" isTabular maxFontSizeMultiplier={1.4}>
        {formatQuote(rate, locale)}
      </ThemedText>
      {changePerUnit !== undefined && (
        <DetailText variant="caption">
          {formatRateChange(ratePerUnit - changePerUnit, ratePerUnit, { t, locale })}
        </DetailText>
      )}
    </Column>
  );
  return (
    <View style={[styles.cell, isLast && styles.lastCell]}>
      {isFirst && <SectionLabel>{sectionTitle}</SectionLabel>}
      <RowGroupCell isFirst={isFirst} isLast={isLast}>
        <ListRow
          leading={<CurrencyFlag currency={currency} />}
          title={currency}
          subtitle={unitCount > 1 ? t("rates.perUnits", { name, unitCount }) : name}
          trailing={figures}
          onPress={() => navigation.navigate("Converter", { currency })}
        />
      </RowGroupCell>
    </View>
  );
});

function ValidityLine({ rate }: { rate: ExchangeRate }): ReactElement {
  const { t, locale } = useI18n();
  const isOutdated = isRateOutdated(rate, getJakartaDate());
  return (
    <Row isSpread isWrapping gap="sm" style={styles.validity}>
      <DetailText>{t("rates.asOf", { date: formatFullDate(rate.validFrom, locale) })}</DetailText>
      {isOutdated && <ToneBadge tone="warning" label={t("rates.outdated.title")} />}
      {!isOutdated && rate.validTo ? (
        <ToneBadge
          tone="success"
          label={t("rates.validTo", { date: formatCompactDate(rate.validTo, locale) })}
        />
      ) : null}
    </Row>
  );
}

function buildSection(sectionTitle: string, rates: ExchangeRate[]): RateCellProps[] {
  return rates.map((rate, index) => ({
    rate,
    sectionTitle,
    isFirst: index === 0,
    isLast: index === rates.length - 1,
  }));
}

interface RateListProps {
  rates: ExchangeRate[];
  notice: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function RateList({ rates, notice, onRefresh }: RateListProps): ReactElement {
  const { t } = useI18n();
  const favourites = useFavouriteCurrencies();
  const [query, setQuery] = useState("");
  const matchingRates = useCurrencySearch(rates, query);
  const cells = [
    ...buildSection(
      t("rates.favourites"),
      favourites.flatMap((currency) => findExchangeRate(matchingRates, currency) ?? []),
    ),
    ...buildSection(
      t("rates.allCurrencies"),
      matchingRates
        .filter((rate) => !favourites.includes(rate.currency))
        .sort((first, second) => (first.currency < second.currency ? -1 : 1)),
    ),
  ];
  return (
    <ListBody
      header={
        <>
          {notice}
          <SearchInput label={t("rates.search")} value={query} onChangeText={setQuery} />
          {rates[0] && <ValidityLine rate={rates[0]} />}
        </>
      }
      data={cells}
      initialNumToRender={10}
      keyExtractor={(cell) => cell.rate.currency}
      renderItem={({ item }) => <RateCell {...item} />}
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title={t("rates.unlisted.title")}
          message={t("rates.unlisted.message")}
        />
      }
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  cell: { gap: SPACING.md },
  lastCell: { paddingBottom: SPACING.md },
  figures: { alignItems: "flex-end" },
  validity: { paddingLeft: 6 },
});
