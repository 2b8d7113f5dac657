import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { FIXED_COLORS, RADIUS, SPACING, useTheme } from "../../theme";
import { ThemedText } from "../content/ThemedText";

const CORNER_PATHS = [
  "M3 42V19A16 16 0 0 1 19 3H42",
  "M258 3H281A16 16 0 0 1 297 19V42",
  "M297 138V161A16 16 0 0 1 281 177H258",
  "M42 177H19A16 16 0 0 1 3 161V138",
];

export function Viewfinder({ instruction }: { instruction: string }): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.margin} />
      <Svg aria-hidden width={300} height={180}>
        <Path
          d={CORNER_PATHS.join(" ")}
          fill="none"
          stroke={useTheme().colors.primary}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.margin}>
        <ThemedText isCentered style={styles.instruction}>
          {instruction}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center", pointerEvents: "none" },
  margin: { flex: 1, padding: SPACING.lg },
  instruction: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    overflow: "hidden",
    backgroundColor: FIXED_COLORS.backdrop,
  },
});
