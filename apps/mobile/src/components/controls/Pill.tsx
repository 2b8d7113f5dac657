import * as Haptics from "expo-haptics";
import type { PropsWithChildren, ReactElement } from "react";
import type { LabeledAction } from "../../services/snackbar";
import { createThemedStyles, RADIUS } from "../../theme";
import { Icon, type IconName } from "../content/Icon";
import { ThemedText } from "../content/ThemedText";
import { Row } from "../layout/Flex";
import { Touchable } from "./Touchable";

interface PillProps extends LabeledAction {
  icon?: IconName;
  /** Makes the pill a radio option. Without it, the pill is a button that opens a sheet. */
  isSelected?: boolean;
  isFlexible?: boolean;
}

export function Pill({ label, icon, isSelected, isFlexible, onPress }: PillProps): ReactElement {
  const styles = useStyles();
  const isOption = isSelected !== undefined;
  const contentColor = isSelected ? "primary" : "secondaryText";
  return (
    <Touchable
      role={isOption ? "radio" : "button"}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        void Haptics.selectionAsync();
        onPress();
      }}
      style={[styles.pill, isSelected && styles.selected, isFlexible && styles.flexible]}
    >
      {icon && <Icon name={icon} color={contentColor} size={16} />}
      <ThemedText variant="smallBold" color={contentColor}>
        {label}
      </ThemedText>
      {!isOption && <Icon name="chevron-down" size={16} />}
    </Touchable>
  );
}

export function PillGroup({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} isWrapping gap="sm">
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: tints.primary },
  flexible: { flex: 1 },
}));
