import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import Animated, { useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { useI18n } from "../../i18n";
import { createThemedStyles, RADIUS, SPACING } from "../../theme";
import { Card } from "../content/Card";

const LINE_WIDTHS = ["45%", "85%", "65%", "100%"] as const;

/** Pulsing placeholder cards for loading content, one per entry of `lineCounts`. */
export function Skeleton({ lineCounts }: { lineCounts: number[] }): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.container, { opacity }]}
    >
      {lineCounts.map((lineCount, cardIndex) => (
        <Card key={cardIndex}>
          {Array.from({ length: lineCount }, (_, lineIndex) => (
            <View
              key={lineIndex}
              style={[styles.line, { width: LINE_WIDTHS[lineIndex % LINE_WIDTHS.length] }]}
            />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: SPACING.md },
  line: { height: 16, borderRadius: RADIUS.pill, backgroundColor: colors.border },
}));
