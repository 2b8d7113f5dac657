import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "../layout/Flex";
import { DetailText, ThemedText } from "./ThemedText";

interface ValueRowProps {
  label: string;
  value: string;
  caption?: string;
  leading?: ReactNode;
  isTotal?: boolean;
}

/** A label and its value. The value moves to its own line when it needs more than about 60% of the width. */
export function ValueRow({ label, value, caption, leading, isTotal }: ValueRowProps): ReactElement {
  return (
    <Row accessible isWrapping gap="sm" style={styles.row}>
      {leading}
      <Column style={styles.label}>
        <ThemedText
          variant={isTotal ? "bodyBold" : "body"}
          color={isTotal ? "text" : "secondaryText"}
        >
          {label}
        </ThemedText>
        {caption ? <DetailText variant="caption">{caption}</DetailText> : null}
      </Column>
      <ThemedText variant={isTotal ? "heading" : "bodyBold"} isTabular style={styles.value}>
        {value || "–"}
      </ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  label: { flexBasis: "36%", flexGrow: 1000 },
  value: { flexGrow: 1, textAlign: "right" },
});
