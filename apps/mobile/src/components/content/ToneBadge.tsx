import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, useTheme, type Tone } from "../../theme";
import { ThemedText } from "./ThemedText";

export interface ToneBadgeProps {
  label: string;
  tone: Tone;
}

export function ToneBadge({ label, tone }: ToneBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: useTheme().tints[tone] }]}>
      <ThemedText variant="captionBold" color={tone}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    borderRadius: RADIUS.card,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
});
