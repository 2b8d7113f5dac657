import { formatFullDate, getJakartaDate, getObjectionDeadline } from "@tiba/core";
import type { ReactElement } from "react";
import { Button, Card, Notice, SectionLabel, ThemedText } from "../../../components";
import { useI18n } from "../../../i18n";
import { getPlatformAdapters } from "../../../services/platformAdapters";
import { EvidenceChecklist } from "../../tracking";
import { formatObjectionMessage, type ObjectionFacts } from "../objectionMessage";

export function ObjectionGuide(facts: ObjectionFacts): ReactElement {
  const { t, locale } = useI18n();
  const message = formatObjectionMessage(facts);
  const deadline = getObjectionDeadline(facts.assessment.at);
  const period = deadline < getJakartaDate() ? "closed" : "open";
  return (
    <>
      <SectionLabel>{t("objection.title")}</SectionLabel>
      <Notice
        icon="calendar-outline"
        tone={period === "open" ? "primary" : "neutral"}
        title={t(`objection.${period}.title`, { date: formatFullDate(deadline, locale) })}
        message={t(`objection.${period}.message`)}
      />
      <EvidenceChecklist />
      <SectionLabel>{t("objection.messageTitle")}</SectionLabel>
      <Card>
        <ThemedText selectable variant="small" accessibilityLanguage="id">
          {message}
        </ThemedText>
        <Button
          icon="share-outline"
          label={t("objection.share")}
          onPress={() => getPlatformAdapters().shareText(message)}
        />
      </Card>
    </>
  );
}
