import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  BrandMark,
  Column,
  DetailText,
  Icon,
  IconButton,
  Row,
  ScrollBody,
  ThemedText,
  useIsNarrow,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { useStackNavigation } from "../../../navigation/routes";
import { FIXED_COLORS, SPACING } from "../../../theme";
import { SignInForm } from "../components/SignInForm";

export function SignInScreen(): ReactElement {
  const { t } = useI18n();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrow();
  return (
    <LinearGradient
      colors={FIXED_COLORS.navyGradient}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      {isFocused && <StatusBar style="light" />}
      <Row style={styles.bar}>
        <IconButton
          icon="chevron-back"
          color="onGradient"
          label={t("common.goBack")}
          onPress={navigation.popToTop}
        />
      </Row>
      <ScrollBody>
        <Column gap="sm" style={styles.introduction}>
          {!isNarrow && <BrandMark size={72} />}
          <ThemedText role="heading" variant="title" color="onGradient">
            {t("auth.signIn")}
          </ThemedText>
          <ThemedText color="onGradientSecondary" isCentered>
            {t("auth.introduction")}
          </ThemedText>
        </Column>
        <SignInForm />
        <Row gap="sm" style={styles.footnote}>
          <Icon name="shield-checkmark-outline" color="onGradientSecondary" size={16} />
          <DetailText color="onGradientSecondary">{t("auth.passwordNote")}</DetailText>
        </Row>
      </ScrollBody>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: { paddingHorizontal: 6, paddingTop: SPACING.xs },
  introduction: { alignItems: "center", paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  footnote: { justifyContent: "center", paddingTop: SPACING.sm },
});
