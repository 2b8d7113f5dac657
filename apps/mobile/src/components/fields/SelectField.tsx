import type { ReactElement, ReactNode } from "react";
import { useI18n } from "../../i18n";
import { Icon } from "../content/Icon";
import { ThemedText } from "../content/ThemedText";
import { Touchable } from "../controls/Touchable";
import { Column } from "../layout/Flex";
import { FieldFrame, useFieldStyles, type FieldFrameProps } from "./FieldFrame";

interface SelectFieldProps extends FieldFrameProps {
  label: string;
  /** Empty while nothing is chosen. */
  valueText: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
}

/** A field that opens a sheet or a picker. */
export function SelectField({
  valueText,
  leading,
  trailing,
  onPress,
  ...frameProps
}: SelectFieldProps): ReactElement {
  const { t } = useI18n();
  const styles = useFieldStyles();
  const displayText = valueText || t("common.choose");
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${displayText}`}
        onPress={onPress}
        style={[styles.box, frameProps.error !== undefined && styles.invalidBox]}
      >
        {leading}
        <Column isFlexible>
          <ThemedText color={valueText ? "text" : "secondaryText"}>{displayText}</ThemedText>
        </Column>
        {trailing}
        <Icon name="chevron-down" size={18} />
      </Touchable>
    </FieldFrame>
  );
}
