import { createContext, use, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type ViewProps } from "react-native";
import { CONTROL_HEIGHT, RADIUS, SPACING, useTheme, type Tone } from "../../theme";
import { Icon, type IconName } from "../content/Icon";
import { ThemedText } from "../content/ThemedText";
import { Row } from "../layout/Flex";
import { useIsNarrow } from "../layout/useIsNarrow";
import { Touchable } from "./Touchable";

interface ButtonProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  isSecondary?: boolean;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  onPress: () => void;
}

const IsInButtonRowContext = createContext(false);

/** A wrapping row in which the primary button takes the width that the secondary one leaves. */
export function ButtonRow(viewProps: ViewProps): ReactElement {
  return (
    <IsInButtonRowContext value>
      <Row isWrapping gap="md" {...viewProps} />
    </IsInButtonRowContext>
  );
}

export function Button({
  label,
  icon,
  tone = "primary",
  isSecondary,
  isBusy,
  onPress,
}: ButtonProps): ReactElement {
  const { colors, tints } = useTheme();
  const isNarrow = useIsNarrow();
  const contentColor = isSecondary ? tone : "onPrimary";
  const backgroundColor = (isSecondary ? tints : colors)[tone];
  const rowStyle = use(IsInButtonRowContext) && { flexGrow: isSecondary ? 1 : 100 };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, rowStyle, { backgroundColor }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && !isNarrow && <Icon name={icon} color={contentColor} />}
      <ThemedText variant="control" color={contentColor} isCentered>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
