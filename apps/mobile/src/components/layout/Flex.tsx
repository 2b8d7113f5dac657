import { Children, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "../../theme";
import { useIsNarrow } from "./useIsNarrow";

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: ColumnProps): ReactElement {
  return (
    <View
      style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

interface RowProps extends ColumnProps {
  isWrapping?: boolean;
  /** Pushes the children to both ends. */
  isSpread?: boolean;
}

export function Row({ isWrapping, isSpread, style, ...columnProps }: RowProps): ReactElement {
  return (
    <Column
      style={[styles.row, isWrapping && styles.wrapping, isSpread && styles.spread, style]}
      {...columnProps}
    />
  );
}

/** Equal columns, stacked when the window is narrower than `minWidth`. */
export function ColumnGrid({
  minWidth = 280,
  gap = "md",
  children,
}: PropsWithChildren<{ minWidth?: number; gap?: ColumnProps["gap"] }>): ReactElement {
  if (useIsNarrow(minWidth)) return <Column gap={gap}>{children}</Column>;
  return (
    <Row gap={gap} style={styles.grid}>
      {Children.map(children, (child) => (
        <Column isFlexible>{child}</Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  grid: { alignItems: "stretch" },
});
