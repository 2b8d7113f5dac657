import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { FIXED_COLORS, RADIUS, SPACING } from "../../theme";
import { Icon, type IconName } from "./Icon";

interface GradientCardProps extends ViewProps {
  gradient?: "primaryGradient" | "navyGradient";
  watermark?: IconName;
}

export function GradientCard({
  gradient = "primaryGradient",
  watermark,
  style,
  children,
}: GradientCardProps): ReactElement {
  return (
    <LinearGradient
      colors={FIXED_COLORS[gradient]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.card, style]}
    >
      {watermark && (
        <View style={styles.watermark}>
          <Icon name={watermark} color="onGradient" size={136} />
        </View>
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.primaryCard, padding: 18, gap: SPACING.md, overflow: "hidden" },
  watermark: { position: "absolute", top: -22, right: -20, opacity: 0.13 },
});
