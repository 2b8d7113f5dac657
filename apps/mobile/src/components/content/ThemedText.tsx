import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { TEXT_VARIANTS, useTheme, type ColorName, type TextVariant } from "../../theme";

/** Text that is already large scales less, as it does in the system's own text styles. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  metric: 1.2,
  title: 1.3,
  heading: 1.6,
};

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Uses digits of equal width, for amounts in a column. */
  isTabular?: boolean;
}

export function ThemedText({
  variant = "body",
  color = "text",
  isCentered,
  isTabular,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        styles.base,
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...(variant === "metric" && { numberOfLines: 1, adjustsFontSizeToFit: true })}
      {...textProps}
    />
  );
}

/** Small secondary text: subtitles, hints and footnotes. */
export function DetailText(props: ThemedTextProps): ReactElement {
  return <ThemedText variant="small" color="secondaryText" {...props} />;
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  base: { flexShrink: 1 },
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
