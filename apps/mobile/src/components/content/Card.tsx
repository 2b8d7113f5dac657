import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { createThemedStyles, RADIUS, SPACING } from "../../theme";

interface CardProps extends ViewProps {
  /** Removes the padding, for content that reaches the card's edges. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isFlush ? styles.flush : styles.padded, style]} {...viewProps} />
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: cardShadow,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  flush: { overflow: "hidden" },
  divider: { height: 1, backgroundColor: colors.border },
}));
