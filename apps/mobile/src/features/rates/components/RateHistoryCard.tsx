import { formatDayMonth, type ExchangeRate } from "@tiba/core";
import { memo, type ReactElement } from "react";
import {
  Card,
  Column,
  DetailText,
  Divider,
  RequestErrorNotice,
  Row,
  Skeleton,
  ThemedText,
  ToneBadge,
  ValueRow,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { useRateHistory } from "../api";
import { formatQuote, formatRateChange } from "../formatRate";
import { RateChart } from "./RateChart";

export const RateHistoryCard = memo(function RateHistoryCard({
  rate,
}: {
  rate: ExchangeRate;
}): ReactElement {
  const { t, locale } = useI18n();
  const { data: rates = [], error, refetch } = useRateHistory(rate);
  const [firstRate] = rates;
  const lastRate = rates.at(-1);
  if (!firstRate || !lastRate) {
    return error ? (
      <RequestErrorNotice
        error={error}
        message={t("rates.history.unavailable")}
        onRetry={refetch}
      />
    ) : (
      <Skeleton lineCounts={[8]} />
    );
  }

  const values = rates.map(({ ratePerUnit }) => ratePerUnit);
  const description = t("rates.history.description", {
    firstQuote: formatQuote(firstRate, locale),
    firstDate: formatDayMonth(firstRate.validFrom, locale),
    lastQuote: formatQuote(lastRate, locale),
    lastDate: formatDayMonth(lastRate.validFrom, locale),
  });
  return (
    <Card>
      <Row isSpread gap="sm">
        <ThemedText role="heading" variant="bodyBold">
          {t("rates.history.title")}
        </ThemedText>
        <ToneBadge
          tone="neutral"
          label={formatRateChange(firstRate.ratePerUnit, lastRate.ratePerUnit, { t, locale })}
        />
      </Row>
      <Column>
        <RateChart rates={rates} description={description} />
        <Row aria-hidden isSpread>
          <DetailText variant="caption">{formatDayMonth(firstRate.validFrom, locale)}</DetailText>
          <DetailText variant="caption">{formatDayMonth(lastRate.validFrom, locale)}</DetailText>
        </Row>
      </Column>
      <Divider />
      <Column gap="sm">
        <ValueRow
          label={t("rates.history.highest")}
          value={formatQuote({ ...rate, ratePerUnit: Math.max(...values) }, locale)}
        />
        <ValueRow
          label={t("rates.history.lowest")}
          value={formatQuote({ ...rate, ratePerUnit: Math.min(...values) }, locale)}
        />
      </Column>
    </Card>
  );
});
