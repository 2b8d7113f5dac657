import { formatRupiah, getAssessment } from "@tiba/core";
import type { ReactElement } from "react";
import {
  Column,
  DetailText,
  EmptyState,
  GradientCard,
  ListRow,
  RowGroup,
  ScrollBody,
  SectionLabel,
  StackScreen,
  ThemedText,
} from "../../../components";
import { useI18n } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation/routes";
import { Disclaimer } from "../../calculator";
import { parcelStore } from "../../tracking";
import { attachmentStore, useAttachedCalculation } from "../attachments";
import { ComparisonTable } from "../components/ComparisonTable";
import { ObjectionGuide } from "../components/ObjectionGuide";
import { PossibleCause } from "../components/PossibleCause";
import { describeDifference } from "../describeComparison";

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

  const difference = assessment.total - calculation.estimate.total;
  const detachEstimate = async (): Promise<void> => {
    if (await attachmentStore.deleteWithUndo(parcel.id, t("attachment.detached")))
      navigation.goBack();
  };

  return (
    <StackScreen title={t("comparison.title")}>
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
          assessment={assessment}
          customsValueUsd={shipment?.customsValueUsd}
        />
        <Disclaimer />
        {difference > 0 && (
          <ObjectionGuide waybill={waybill} assessment={assessment} calculation={calculation} />
        )}
        <RowGroup>
          <ListRow
            icon="unlink-outline"
            tone="neutral"
            title={t("attachment.detachEstimate")}
            onPress={detachEstimate}
          />
        </RowGroup>
      </ScrollBody>
    </StackScreen>
  );
}
