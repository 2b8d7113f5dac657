import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING, useTheme } from "../../theme";
import { DetailText, ThemedText } from "../content/ThemedText";
import { DeferredMount } from "./DeferredMount";
import { Column } from "./Flex";
import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";
import { useIsNarrow } from "./useIsNarrow";

interface TabScreenLayoutProps extends ScreenFrameProps {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  action?: ReactNode;
}

/** The root screen of a tab: a large title on a tinted gradient. */
export function TabScreen({
  title,
  subtitle,
  leading,
  action,
  footer,
  children,
}: TabScreenLayoutProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame footer={footer}>
      <LinearGradient
        colors={[colors.headerTint, colors.background]}
        style={[styles.header, { paddingTop: insets.top + SPACING.lg }]}
      >
        {leading}
        <Column isFlexible>
          <ThemedText role="heading" variant={isNarrow ? "heading" : "title"}>
            {title}
          </ThemedText>
          <DetailText maxFontSizeMultiplier={1.4}>{subtitle}</DetailText>
        </Column>
        {action}
      </LinearGradient>
      <DeferredMount>{children}</DeferredMount>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
});
