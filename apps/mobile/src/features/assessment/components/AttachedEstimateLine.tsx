import { formatRupiah } from "@tiba/core";
import type { ReactElement } from "react";
import {
  ActionLine,
  Button,
  ChoiceSheet,
  DetailText,
  Divider,
  useDisclosure,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { useStackNavigation } from "../../../navigation/routes";
import { describeGoods, useSavedEstimates } from "../../calculator";
import { parcelStore, type EstimateLineProps } from "../../tracking";
import { attachmentStore, useAttachedCalculation } from "../attachments";
import { describeDifference } from "../describeComparison";

function AttachEstimateLine({ parcelId }: { parcelId: string }): ReactElement {
  const { t, locale } = useI18n();
  const navigation = useStackNavigation();
  const estimates = useSavedEstimates();
  const sheet = useDisclosure();

  function openCalculator(): void {
    sheet.close();
    navigation.popTo("Tabs", { screen: "Calculator" });
  }

  return (
    <>
      <ActionLine
        text={t("attachment.invitation")}
        label={t("attachment.attachEstimate")}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ChoiceSheet
          title={t("attachment.attachEstimate")}
          header={estimates.length === 0 && <DetailText>{t("attachment.noEstimates")}</DetailText>}
          choices={estimates.map(({ id, name, calculation }) => ({
            value: id,
            title: name ?? describeGoods(calculation, locale),
            trailingText: formatRupiah(calculation.estimate.total, locale),
          }))}
          listFooter={
            <Button
              isSecondary
              icon="calculator-outline"
              label={t("estimate.noSaved.action")}
              onPress={openCalculator}
            />
          }
          onSelect={(id) =>
            attachmentStore.updateRecord(
              parcelId,
              () => estimates.find((estimate) => estimate.id === id)?.calculation,
            )
          }
          onClose={sheet.close}
        />
      )}
    </>
  );
}

/** The last line of a saved parcel's assessment card. */
export function AttachedEstimateLine({
  waybill,
  assessment,
}: EstimateLineProps): ReactElement | null {
  const { t, locale } = useI18n();
  const navigation = useStackNavigation();
  const parcelId = parcelStore.useRecord(waybill)?.id;
  const estimate = useAttachedCalculation(waybill)?.estimate;
  if (!parcelId) return null;

  return (
    <>
      <Divider />
      {!estimate && <AttachEstimateLine parcelId={parcelId} />}
      {estimate && assessment.kind === "assessed" && (
        <ActionLine
          text={describeDifference(assessment.total - estimate.total, { t, locale })}
          label={t("comparison.open")}
          onPress={() => navigation.navigate("AssessmentComparison", { waybill })}
        />
      )}
      {estimate && assessment.kind !== "assessed" && (
        <ActionLine
          text={t("attachment.expectedCost", { amount: formatRupiah(estimate.total, locale) })}
          label={t("attachment.detach")}
          onPress={() => attachmentStore.deleteWithUndo(parcelId, t("attachment.detached"))}
        />
      )}
    </>
  );
}
