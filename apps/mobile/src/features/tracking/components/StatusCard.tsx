import {
  countDaysBetween,
  getClearanceProgress,
  getJakartaDate,
  type ClearanceStage,
  type IsoInstant,
  type ParcelStatus,
  type Shipment,
} from "@tiba/core";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  Card,
  DetailText,
  IconButton,
  IconTile,
  Notice,
  Row,
  StepBar,
  ThemedText,
  Column,
  useIsNarrow,
  type IconName,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { copyText } from "../../../services/systemActions";
import { SPACING, type Tone } from "../../../theme";
import { formatCarrierName, getEventTitle, getStatusAppearance } from "../statusPresentation";

const PROGRESS_STAGES = ["received", "review", "payment", "released"] as const;
const ACTOR_ICONS: Record<ParcelStatus["nextActor"], IconName> = {
  recipient: "person-outline",
  carrier: "bus-outline",
  customs: "business-outline",
  none: "information-circle-outline",
};

function StageBar({
  stage,
  tone,
}: {
  stage: Exclude<ClearanceStage, "stopped">;
  tone: Tone;
}): ReactElement {
  const { t } = useI18n();
  const isNarrow = useIsNarrow();
  const currentLabel = t("tracking.stageProgress", {
    stageNumber: PROGRESS_STAGES.indexOf(stage) + 1,
    stageCount: PROGRESS_STAGES.length,
    name: t(`tracking.stages.${stage}`),
  });
  return (
    <Column style={styles.stageBar}>
      <StepBar
        label={currentLabel}
        stepCount={PROGRESS_STAGES.length}
        currentIndex={PROGRESS_STAGES.indexOf(stage)}
        tone={tone}
      />
      {isNarrow ? (
        <ThemedText aria-hidden variant="captionBold" color={tone}>
          {currentLabel}
        </ThemedText>
      ) : (
        <Row aria-hidden>
          {PROGRESS_STAGES.map((labelStage) => (
            <ThemedText
              key={labelStage}
              variant={labelStage === stage ? "captionBold" : "caption"}
              color={labelStage === stage ? tone : "secondaryText"}
              style={styles.stageLabel}
            >
              {t(`tracking.stages.${labelStage}`)}
            </ThemedText>
          ))}
        </Row>
      )}
    </Column>
  );
}

function StatusExplanation({
  status,
  waitingSince,
  carrier,
}: {
  status: ParcelStatus;
  waitingSince: IsoInstant;
  carrier: string;
}): ReactElement {
  const { t } = useI18n();
  const { icon, tone: groupTone } = getStatusAppearance(status.code);
  const tone = groupTone === "neutral" ? "primary" : groupTone;
  const turn = t(`tracking.turns.${status.nextActor}`);
  const dayCount = countDaysBetween(getJakartaDate(waitingSince), getJakartaDate());
  const isWaiting = status.nextActor !== "none" && dayCount > 0;
  return (
    <>
      {status.clearanceStage === "stopped" ? (
        <Row gap="sm">
          <IconTile icon={icon} tone={tone} size={32} isRound />
          <ThemedText variant="bodyBold" color={tone}>
            {t("tracking.stages.stopped")}
          </ThemedText>
        </Row>
      ) : (
        <StageBar stage={status.clearanceStage} tone={tone} />
      )}
      <Notice
        icon={ACTOR_ICONS[status.nextActor]}
        tone={groupTone}
        title={
          isWaiting
            ? t(dayCount === 1 ? "tracking.turnSinceYesterday" : "tracking.turnDuration", {
                turn,
                dayCount,
              })
            : turn
        }
        message={t(`parcelStatuses.${status.code}.nextStep`, {
          carrier: carrier || t("tracking.unnamedCarrier"),
        })}
      />
    </>
  );
}

export function StatusCard({ shipment }: { shipment: Shipment }): ReactElement {
  const { t } = useI18n();
  const progress = getClearanceProgress(shipment.events);
  const carrier = formatCarrierName(shipment.carrier);
  return (
    <Card>
      <Row isSpread style={styles.numberLine}>
        <DetailText>
          <ThemedText variant="smallBold">{shipment.waybill}</ThemedText>
          {carrier && ` · ${carrier}`}
        </DetailText>
        <IconButton
          icon="copy-outline"
          color="secondaryText"
          size={19}
          label={t("common.copyNumber")}
          onPress={() => copyText(shipment.waybill)}
        />
      </Row>
      <ThemedText role="heading" variant="heading">
        {progress ? getEventTitle(progress.event, t) : t("tracking.noEvents")}
      </ThemedText>
      {progress?.status && (
        <StatusExplanation
          status={progress.status}
          waitingSince={progress.waitingSince}
          carrier={carrier}
        />
      )}
      {progress && !progress.status && <DetailText>{t("tracking.undocumentedStatus")}</DetailText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  numberLine: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
  stageBar: { gap: 6 },
  stageLabel: { flex: 1 },
});
