import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../theme";
import { ThemedText } from "./ThemedText";

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <ThemedText role="heading" variant="captionBold" color="secondaryText" style={styles.label}>
      {children}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  label: {
    textTransform: "uppercase",
    letterSpacing: 0.6,
    marginTop: 6,
    marginBottom: -SPACING.xs,
    marginLeft: 6,
  },
});
