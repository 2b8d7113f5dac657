import {
  compareAssessment,
  formatMoney,
  formatRupiah,
  getAssessment,
  type AssessedFigures,
  type Calculation,
} from "@tiba/core";
import type { ReactElement } from "react";
import {
  Button,
  Column,
  DetailText,
  EmptyState,
  GradientCard,
  IconButton,
  ListRow,
  RowGroup,
  ScrollBody,
  SectionLabel,
  StackScreen,
  ThemedText,
} from "../../../components";
import { useI18n } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation/routes";
import { getPlatformAdapters } from "../../../services/platformAdapters";
import { describeGoods, Disclaimer, tariffResource } from "../../calculator";
import { parcelStore } from "../../tracking";
import { attachmentStore, useAttachedCalculation } from "../attachments";
import { ComparisonTable } from "../components/ComparisonTable";
import { ObjectionGuide } from "../components/ObjectionGuide";
import { describeCause, describeDifference } from "../describeComparison";
import { formatObjectionMessage } from "../objectionMessage";

function PossibleCause({
  calculation,
  assessed,
}: {
  calculation: Calculation;
  assessed: AssessedFigures;
}): ReactElement {
  const { t, locale } = useI18n();
  const { input, context } = calculation;
  // The estimate's own rules come last, so that they win over a current rule of the same date.
  const tariffRules = [...(tariffResource.useCachedData() ?? []), ...context.tariffRules];
  const cause = compareAssessment(input, assessed, { ...context, tariffRules });
  return (
    <RowGroup>
      <ListRow
        icon={cause.kind === "rounding" ? "checkmark-circle-outline" : "bulb-outline"}
        tone={cause.kind === "rounding" ? "success" : "accent"}
        title={describeCause(cause, { t, locale })}
        subtitle={t(`comparison.causes.${cause.kind}.detail`)}
      />
      <ListRow
        icon="calculator-outline"
        tone="neutral"
        title={t("comparison.yourInput", {
          value: formatMoney(calculation.estimate.cifValue, input.currency, locale),
        })}
        subtitle={describeGoods(calculation, locale)}
      />
    </RowGroup>
  );
}

export function AssessmentComparisonScreen({
  route,
  navigation,
}: StackScreenProps<"AssessmentComparison">): ReactElement {
  const { t, locale } = useI18n();
  const { waybill } = route.params;
  const parcel = parcelStore.useRecord(waybill);
  const calculation = useAttachedCalculation(waybill);
  const shipment = parcel?.timeline?.shipment;
  const assessment = getAssessment(shipment?.events ?? []);

  if (!parcel || !calculation || assessment.kind !== "assessed") {
    return (
      <StackScreen title={t("comparison.title")}>
        <ScrollBody>
          <EmptyState
            icon="receipt-outline"
            title={t("comparison.unavailable.title")}
            message={t("comparison.unavailable.message")}
          />
        </ScrollBody>
      </StackScreen>
    );
  }

  const facts = { waybill, assessment, calculation };
  const difference = assessment.total - calculation.estimate.total;
  const detachEstimate = async (): Promise<void> => {
    if (await attachmentStore.deleteWithUndo(parcel.id, t("attachment.detached")))
      navigation.goBack();
  };

  return (
    <StackScreen
      title={t("comparison.title")}
      action={
        <IconButton icon="unlink-outline" label={t("attachment.detach")} onPress={detachEstimate} />
      }
      footer={
        difference > 0 && (
          <Button
            icon="share-outline"
            label={t("objection.share")}
            onPress={() => getPlatformAdapters().shareText(formatObjectionMessage(facts))}
          />
        )
      }
    >
      <ScrollBody>
        <GradientCard gradient="navyGradient" watermark="receipt">
          <Column accessible>
            <DetailText color="onGradientSecondary">{t("tracking.assessment.total")}</DetailText>
            <ThemedText variant="metric" color="onGradient">
              {formatRupiah(assessment.total, locale)}
            </ThemedText>
            <DetailText color="onGradientSecondary">
              {describeDifference(difference, { t, locale })}
            </DetailText>
          </Column>
        </GradientCard>
        <ComparisonTable estimate={calculation.estimate} assessment={assessment} />
        <SectionLabel>{t("comparison.possibleCause")}</SectionLabel>
        <PossibleCause
          calculation={calculation}
          assessed={{ ...assessment, customsValueUsd: shipment?.customsValueUsd }}
        />
        <Disclaimer />
        {difference > 0 && <ObjectionGuide {...facts} />}
      </ScrollBody>
    </StackScreen>
  );
}
