import type { ReactElement } from "react";
import { Card, IconTile, Row, ThemedText, type IconAppearance } from "../../../components";

export function TopicCard({
  icon,
  tone,
  title,
  text,
}: IconAppearance & { title: string; text: string }): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={36} />
        <ThemedText role="heading" variant="control">
          {title}
        </ThemedText>
      </Row>
      <ThemedText color="secondaryText">{text}</ThemedText>
    </Card>
  );
}
