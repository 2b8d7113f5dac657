import type { PropsWithChildren, ReactElement } from "react";
import { CONTROL_HEIGHT, createThemedStyles, RADIUS, SPACING } from "../../theme";
import { Icon } from "../content/Icon";
import type { IconAppearance } from "../content/IconTile";
import { DetailText, ThemedText } from "../content/ThemedText";
import { useAnnouncement } from "../feedback/useAnnouncement";
import { Column, Row } from "../layout/Flex";

export interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  /** Has a screen reader speak the label. A single control carries the label itself. */
  isGroup?: boolean;
}

/** A line of feedback under a field. */
export function FieldMessage({
  icon,
  tone,
  text,
}: IconAppearance & { text: string }): ReactElement {
  const isError = tone === "danger";
  useAnnouncement(isError ? text : undefined);
  return (
    <Row accessible role={isError ? "alert" : undefined} style={useFieldStyles().message}>
      <Icon name={icon} color={tone} size={17} />
      <ThemedText
        variant={isError ? "smallBold" : "small"}
        color={tone === "success" ? "secondaryText" : tone}
      >
        {text}
      </ThemedText>
    </Row>
  );
}

/** The label, error and hint around a control. */
export function FieldFrame({
  label,
  hint,
  error,
  isGroup,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactElement {
  return (
    <Column style={useFieldStyles().frame}>
      {label ? (
        <ThemedText aria-hidden={!isGroup} variant="smallBold">
          {label}
        </ThemedText>
      ) : null}
      {children}
      {error ? <FieldMessage icon="alert-circle" tone="danger" text={error} /> : null}
      {hint ? <DetailText variant="caption">{hint}</DetailText> : null}
    </Column>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  frame: { gap: 6 },
  message: { alignItems: "flex-start", gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focusedBox: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalidBox: {
    borderColor: colors.danger,
    outlineColor: colors.danger,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
}));
