import { createContext, use, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type HostInstance, type TextInputProps } from "react-native";
import { useI18n } from "../../i18n";
import { CONTROL_HEIGHT, TEXT_VARIANTS, useTheme } from "../../theme";
import { Icon, type IconName } from "../content/Icon";
import { DetailText } from "../content/ThemedText";
import { Row } from "../layout/Flex";
import { FieldFrame, useFieldStyles, type FieldFrameProps } from "./FieldFrame";

/** Far above every field's own limit, so that a long paste gets an error instead of being cut. */
const MAX_INPUT_LENGTH = 300;

/** Receives the text input that takes the focus. */
export const FieldFocusContext = createContext<((field: HostInstance) => void) | null>(null);

export interface TextFieldProps extends TextInputProps, FieldFrameProps {
  ref?: Ref<TextInput>;
  label: string;
  isLabelHidden?: boolean;
  isLarge?: boolean;
  icon?: IconName;
  unit?: string;
  /** Buttons at the end of the box. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isLarge,
  icon,
  unit,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useI18n();
  const reportFocus = use(FieldFocusContext);
  const { colors, scheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoCorrect={false}
          maxLength={MAX_INPUT_LENGTH}
          maxFontSizeMultiplier={isLarge ? 1.3 : 2}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.secondaryText}
          style={[styles.input, isLarge && styles.largeInput, { color: colors.text }]}
          inputAccessoryViewButtonLabel={t(
            inputProps.returnKeyType === "next" ? "common.continue" : "common.done",
          )}
          onFocus={(event) => {
            setIsFocused(true);
            reportFocus?.(event.target);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {unit ? <DetailText style={styles.unit}>{unit}</DetailText> : null}
        {trailing ? <Row style={styles.trailing}>{trailing}</Row> : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    padding: 0,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  largeInput: {
    minHeight: 60,
    fontFamily: TEXT_VARIANTS.title.fontFamily,
    fontSize: TEXT_VARIANTS.title.fontSize,
  },
  unit: { flexShrink: 0 },
  trailing: { marginRight: -10, marginLeft: -6 },
});
