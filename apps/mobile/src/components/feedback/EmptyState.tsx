import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, useTheme, type Tone } from "../../theme";
import type { IconName } from "../content/Icon";
import { IconTile } from "../content/IconTile";
import { ThemedText } from "../content/ThemedText";
import { Column } from "../layout/Flex";
import { useIsNarrow } from "../layout/useIsNarrow";

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** An illustrated state without content. `children` are the buttons of the next step. */
export function EmptyState({
  icon,
  tone = "primary",
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column gap="sm" style={styles.container}>
      <View style={[styles.ring, { borderColor: colors.border }]}>
        <IconTile icon={icon} tone={tone} size={useIsNarrow() ? 64 : 92} isRound />
      </View>
      <ThemedText role="heading" variant="heading" isCentered>
        {title}
      </ThemedText>
      <ThemedText color="secondaryText" isCentered>
        {message}
      </ThemedText>
      {children ? (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  ring: {
    padding: SPACING.lg,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderStyle: "dashed",
  },
  actions: { minWidth: 200, maxWidth: "100%", marginTop: SPACING.sm },
});
