import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { LabeledAction } from "../../services/snackbar";
import { SPACING, type Tone } from "../../theme";
import { Icon, type IconName } from "../content/Icon";
import { DetailText, ThemedText } from "../content/ThemedText";
import { Column, Row } from "../layout/Flex";
import { Touchable } from "./Touchable";

interface TextButtonProps extends LabeledAction {
  /** Replaces `label` for a screen reader, where the label alone is ambiguous. */
  spokenLabel?: string;
  icon?: IconName;
  tone?: Tone;
}

export function TextButton({
  label,
  spokenLabel,
  icon,
  tone = "primary",
  onPress,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      onPress={onPress}
      style={[styles.button, !icon && styles.endAligned]}
    >
      {icon && <Icon name={icon} color={tone} />}
      <ThemedText variant={icon ? "bodyBold" : "smallBold"} color={tone}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

/** A line of secondary `text` with an action at its end. */
export function ActionLine({
  text,
  ...buttonProps
}: TextButtonProps & { text: string }): ReactElement {
  return (
    <Row gap="md" style={styles.line}>
      <Column isFlexible>
        <DetailText>{text}</DetailText>
      </Column>
      <TextButton {...buttonProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: 6 },
  endAligned: { justifyContent: "flex-end" },
  // The touch target extends into the surrounding gap instead of adding to it.
  line: { marginVertical: -SPACING.sm },
});
