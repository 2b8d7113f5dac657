import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { version } from "../../../../package.json";
import {
  BrandMark,
  Column,
  DetailText,
  ScrollBody,
  StackScreen,
  ThemedText,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { SPACING } from "../../../theme";
import { TopicCard } from "../components/TopicCard";

export function AboutScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <StackScreen title={t("about.title")}>
      <ScrollBody>
        <Column gap="sm" style={styles.identity}>
          <BrandMark size={80} />
          <ThemedText variant="title">Tiba</ThemedText>
          <ThemedText color="secondaryText" isCentered>
            {t("about.tagline")}
          </ThemedText>
          <DetailText>{t("about.version", { version })}</DetailText>
        </Column>
        <TopicCard
          icon="flag-outline"
          tone="warning"
          title={t("about.independence.title")}
          text={t("about.independence.text")}
        />
        <TopicCard
          icon="library-outline"
          tone="primary"
          title={t("about.sources.title")}
          text={t("about.sources.text")}
        />
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ identity: { alignItems: "center", padding: SPACING.lg } });
