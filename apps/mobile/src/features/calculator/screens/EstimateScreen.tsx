import type { ReactElement } from "react";
import {
  Button,
  DetailText,
  IconButton,
  ListRow,
  NameSheet,
  RowGroup,
  StackScreen,
  useDisclosure,
} from "../../../components";
import { useI18n } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation/routes";
import { getPlatformAdapters } from "../../../services/platformAdapters";
import { showSnackbar } from "../../../services/snackbar";
import { DisclaimedBody } from "../components/DisclaimedBody";
import { EstimateSummary } from "../components/EstimateSummary";
import { describeGoods, describeSources, formatCalculationSummary } from "../describeCalculation";
import { useEstimateLauncher } from "../hooks/useEstimateLauncher";
import { estimateStore, MAX_SAVED_ESTIMATE_COUNT } from "../savedEstimates";

export function EstimateScreen({ route, navigation }: StackScreenProps<"Estimate">): ReactElement {
  const { t, locale } = useI18n();
  const { estimateId, calculation } = route.params;
  const savedEstimate = estimateStore.useRecord(estimateId);
  const { openEstimate, failureSheet } = useEstimateLauncher();
  const nameSheet = useDisclosure();
  const renameLabel = t(savedEstimate?.name ? "common.rename" : "common.addName");

  async function saveEstimate(): Promise<void> {
    if (estimateStore.getRecords().size >= MAX_SAVED_ESTIMATE_COUNT) {
      showSnackbar({ message: t("estimate.limitReached", { maxCount: MAX_SAVED_ESTIMATE_COUNT }) });
      return;
    }
    const record = { id: estimateId, savedAt: new Date().toISOString(), calculation };
    if (await estimateStore.updateRecord(estimateId, () => record))
      showSnackbar({ message: t("estimate.saved") });
  }

  async function deleteEstimate(): Promise<void> {
    if (await estimateStore.deleteWithUndo(estimateId, t("estimate.deleted"))) navigation.goBack();
  }

  const footer = (
    <>
      {savedEstimate ? (
        <Button isSecondary icon="create-outline" label={renameLabel} onPress={nameSheet.open} />
      ) : (
        <Button
          isSecondary
          icon="bookmark-outline"
          label={t("common.save")}
          onPress={saveEstimate}
        />
      )}
      <Button
        icon="share-outline"
        label={t("estimate.share")}
        onPress={() =>
          getPlatformAdapters().shareText(formatCalculationSummary(calculation, { t, locale }))
        }
      />
    </>
  );

  return (
    <StackScreen
      title={savedEstimate?.name ?? t("estimate.title")}
      action={
        savedEstimate && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t("common.delete")}
            onPress={deleteEstimate}
          />
        )
      }
      footer={footer}
    >
      <DisclaimedBody key={estimateId}>
        <EstimateSummary calculation={calculation} />
        <RowGroup>
          <ListRow
            icon="list-outline"
            tone="accent"
            title={t("steps.title")}
            subtitle={t("estimate.stepsDetail")}
            onPress={() => navigation.navigate("CalculationSteps", { calculation })}
          />
          <ListRow
            icon="link-outline"
            title={t("attachment.title")}
            subtitle={t("estimate.attachDetail")}
            onPress={() => navigation.navigate("AttachToParcel", { calculation })}
          />
          {savedEstimate && (
            <ListRow
              icon="refresh"
              tone="success"
              title={t("estimate.recalculate")}
              subtitle={t("estimate.recalculateDetail")}
              onPress={() =>
                openEstimate({
                  input: calculation.input,
                  carrierFees: String(calculation.carrierFees),
                })
              }
            />
          )}
        </RowGroup>
        <DetailText variant="caption" isCentered>
          {[
            describeGoods(calculation, locale),
            ...describeSources(calculation, { t, locale }),
          ].join("\n")}
        </DetailText>
        <DetailText variant="caption" isCentered>
          {t("estimate.reliefs")}
        </DetailText>
      </DisclaimedBody>
      {failureSheet}
      {nameSheet.isOpen && (
        <NameSheet
          title={renameLabel}
          placeholder={t("tracking.namePlaceholder")}
          initialName={savedEstimate?.name}
          onSave={(name) =>
            estimateStore.updateRecord(estimateId, (record) => record && { ...record, name })
          }
          onClose={nameSheet.close}
        />
      )}
    </StackScreen>
  );
}
