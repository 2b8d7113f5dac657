import { Children, Fragment, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles, RADIUS } from "../../theme";
import { Card, Divider } from "./Card";

/** A card of rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card isFlush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a `RowGroup` card, for a virtualised list. */
export function RowGroupCell({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<RowPosition>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { overflow: "hidden", borderColor: colors.border, borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
