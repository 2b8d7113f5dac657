import {
  formatMoney,
  formatPercentage,
  formatRupiah,
  type Calculation,
  type DutyEstimate,
} from "@tiba/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  Card,
  Column,
  DetailText,
  Divider,
  GradientCard,
  Notice,
  Row,
  ThemedText,
  ValueRow,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { FIXED_COLORS, RADIUS } from "../../../theme";
import { OutdatedRateNotice } from "../../rates";
import { describeLevy, LEVY_NAMES } from "../describeCalculation";

function TotalCard({ estimate }: { estimate: DutyEstimate }): ReactElement {
  const { t, locale } = useI18n();
  const percentage = formatPercentage(estimate.total / estimate.customsValueLocal, locale, 1);
  return (
    <GradientCard gradient="navyGradient">
      <Column accessible>
        <DetailText color="onGradientSecondary">{t("levies.total")}</DetailText>
        <ThemedText variant="metric" color="onGradient">
          {formatRupiah(estimate.total, locale)}
        </ThemedText>
        <DetailText color="onGradientSecondary">
          {estimate.total > 0
            ? t("estimate.surcharge", { percentage })
            : t("estimate.nothingToPay")}
        </DetailText>
      </Column>
      {estimate.total > 0 && (
        <Row aria-hidden gap="xs">
          {LEVY_NAMES.filter((levyName) => estimate[levyName] > 0).map((levyName) => (
            <View
              key={levyName}
              style={[
                styles.segment,
                {
                  flex: estimate[levyName] / estimate.total,
                  backgroundColor: FIXED_COLORS.chartSeries[levyName],
                },
              ]}
            />
          ))}
        </Row>
      )}
    </GradientCard>
  );
}

export function EstimateSummary({ calculation }: { calculation: Calculation }): ReactElement {
  const { t, locale } = useI18n();
  const { estimate, carrierFees, totalCost } = calculation;
  const exemptItem = estimate.items.find((item) => item.isExempt);
  return (
    <>
      <OutdatedRateNotice rate={{ validFrom: estimate.rateDate, validTo: estimate.rateValidTo }} />
      <TotalCard estimate={estimate} />
      {exemptItem && (
        <Notice
          icon="checkmark-circle-outline"
          tone="success"
          title={t("estimate.exemption.title")}
          message={t("estimate.exemption.message", {
            threshold: formatMoney(exemptItem.exemptionThresholdUsd, "USD", locale),
          })}
        />
      )}
      <Card>
        <ValueRow
          label={t("levies.customsValue")}
          value={formatRupiah(estimate.customsValueLocal, locale)}
        />
        {LEVY_NAMES.map((levyName) => (
          <ValueRow
            key={levyName}
            leading={
              <View
                style={[styles.swatch, { backgroundColor: FIXED_COLORS.chartSeries[levyName] }]}
              />
            }
            label={describeLevy(levyName, estimate, { t, locale })}
            value={formatRupiah(estimate[levyName], locale)}
          />
        ))}
        {carrierFees > 0 && (
          <ValueRow label={t("calculator.carrierFees")} value={formatRupiah(carrierFees, locale)} />
        )}
        <Divider />
        <ValueRow
          isTotal
          label={t("estimate.totalCost")}
          caption={t("estimate.totalCostDetail")}
          value={formatRupiah(totalCost, locale)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  segment: { height: 10, minWidth: 10, borderRadius: RADIUS.pill },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
