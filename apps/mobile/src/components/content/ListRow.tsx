import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, SPACING, type ColorName, type Tone } from "../../theme";
import { Touchable } from "../controls/Touchable";
import { Column, Row } from "../layout/Flex";
import { useIsNarrow } from "../layout/useIsNarrow";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { DetailText, ThemedText } from "./ThemedText";
import { ToneBadge, type ToneBadgeProps } from "./ToneBadge";

/** With very large text, the icon would leave too little width for a word. */
const MIN_WIDTH_WITH_ICON = 250;

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown instead of the icon tile. */
  leading?: ReactNode;
  /** Shown instead of the chevron; below the text on a narrow screen. */
  badge?: ToneBadgeProps;
  /** Shown instead of the chevron. */
  trailing?: ReactNode;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone = "primary",
  leading,
  badge,
  trailing,
  children,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const hasRoomForIcon = !useIsNarrow(MIN_WIDTH_WITH_ICON);
  const content = (
    <>
      {hasRoomForIcon && (icon ? <IconTile icon={icon} tone={tone} /> : leading)}
      <Column isFlexible>
        <ThemedText variant="bodyBold" color={titleColor}>
          {title}
        </ThemedText>
        {subtitle ? <DetailText>{subtitle}</DetailText> : null}
        {children}
        {badge && isNarrow && (
          <Row style={styles.badgeLine}>
            <ToneBadge {...badge} />
          </Row>
        )}
      </Column>
      {badge && !isNarrow && <ToneBadge {...badge} />}
      {trailing}
      {onPress && !badge && !trailing && <Icon name="chevron-forward" size={18} />}
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} style={styles.row} pressedStyle={styles.pressed}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 62,
    paddingHorizontal: 14,
    paddingVertical: 11,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: tints.neutral },
  badgeLine: { marginTop: SPACING.xs },
}));
