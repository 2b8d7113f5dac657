import type { ReactElement } from "react";
import { GradientCard, ScrollBody, StackScreen, ThemedText } from "../../../components";
import { useI18n } from "../../../i18n";
import { TopicCard } from "../components/TopicCard";

const TOPICS = [
  { name: "device", icon: "phone-portrait-outline", tone: "success" },
  { name: "server", icon: "swap-horizontal-outline", tone: "primary" },
  { name: "camera", icon: "camera-outline", tone: "accent" },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <StackScreen title={t("privacy.title")}>
      <ScrollBody>
        <GradientCard watermark="shield-checkmark">
          <ThemedText role="heading" variant="heading" color="onGradient">
            {t("privacy.headline")}
          </ThemedText>
          <ThemedText color="onGradientSecondary">{t("privacy.summary")}</ThemedText>
        </GradientCard>
        {TOPICS.map(({ name, ...appearance }) => (
          <TopicCard
            key={name}
            {...appearance}
            title={t(`privacy.${name}.title`)}
            text={t(`privacy.${name}.text`)}
          />
        ))}
      </ScrollBody>
    </StackScreen>
  );
}
