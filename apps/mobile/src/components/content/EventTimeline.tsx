import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles, MIN_TOUCH_SIZE, SPACING } from "../../theme";
import { Touchable } from "../controls/Touchable";
import { Column, Row } from "../layout/Flex";
import { useDisclosure } from "../sheets/useDisclosure";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { IconTile, type IconAppearance } from "./IconTile";
import { DetailText, ThemedText } from "./ThemedText";

export interface TimelineEntry extends IconAppearance {
  title: string;
  caption: string;
  note?: string;
  /** Shown after a tap on the row. */
  expandedText?: string;
}

function TimelineRow({
  entry,
  isLatest,
}: {
  entry: TimelineEntry;
  isLatest: boolean;
}): ReactElement {
  const styles = useStyles();
  const expansion = useDisclosure();
  const content = (
    <Row gap="md" style={styles.row}>
      <Column gap="xs" style={styles.rail}>
        <IconTile icon={entry.icon} tone={entry.tone} size={28} isRound />
        {!isLatest && <View style={styles.connector} />}
      </Column>
      <Column isFlexible style={!isLatest && styles.spacedText}>
        <Row isSpread gap="sm">
          <ThemedText variant="bodyBold">{entry.title}</ThemedText>
          {entry.expandedText ? (
            <Icon name={expansion.isOpen ? "chevron-up" : "chevron-down"} size={16} />
          ) : null}
        </Row>
        <DetailText>{entry.caption}</DetailText>
        {entry.note ? (
          <ThemedText variant="small" style={styles.note}>
            {entry.note}
          </ThemedText>
        ) : null}
        {expansion.isOpen && (
          <ThemedText variant="small" style={styles.note}>
            {entry.expandedText}
          </ThemedText>
        )}
      </Column>
    </Row>
  );
  if (!entry.expandedText) return <View accessible>{content}</View>;
  return (
    <Touchable aria-expanded={expansion.isOpen} onPress={expansion.toggleOpen}>
      {content}
    </Touchable>
  );
}

/** `entries` run from oldest to newest. */
export function EventTimeline({ entries }: { entries: TimelineEntry[] }): ReactElement {
  return (
    <Card>
      <View role="list">
        {entries.map((entry, index) => (
          <View key={index} role="listitem">
            <TimelineRow entry={entry} isLatest={index === entries.length - 1} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  row: { alignItems: "stretch", minHeight: MIN_TOUCH_SIZE },
  rail: { alignItems: "center", paddingBottom: SPACING.xs },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  spacedText: { paddingBottom: 18 },
  note: {
    marginTop: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: 10,
    overflow: "hidden",
    backgroundColor: tints.neutral,
  },
}));
