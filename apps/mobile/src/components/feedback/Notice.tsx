import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { LabeledAction } from "../../services/snackbar";
import { RADIUS, SPACING, useTheme } from "../../theme";
import { Icon } from "../content/Icon";
import type { IconAppearance } from "../content/IconTile";
import { ThemedText } from "../content/ThemedText";
import { Touchable } from "../controls/Touchable";
import { useAnnouncement } from "./useAnnouncement";

interface NoticeProps extends IconAppearance {
  /** Shown in bold as the first sentence, so it has no final punctuation unless it is a question. */
  title?: string;
  message: string;
  /** Makes the whole notice a button. */
  action?: LabeledAction;
  /** Announces the notice to a screen reader when it appears. */
  isAlert?: boolean;
}

export function Notice({ icon, tone, title, message, action, isAlert }: NoticeProps): ReactElement {
  const style = [styles.notice, { backgroundColor: useTheme().tints[tone] }];
  const leadingSentence = title ? `${title}${title.endsWith("?") ? "" : "."} ` : "";
  useAnnouncement(isAlert ? leadingSentence + message : undefined);

  const content = (
    <>
      <Icon name={icon} color={tone} size={18} />
      <ThemedText variant="small" color={tone}>
        {title ? (
          <ThemedText variant="smallBold" color={tone}>
            {leadingSentence}
          </ThemedText>
        ) : null}
        {action ? `${message} ` : message}
        {action && (
          <ThemedText variant="smallBold" color={tone} style={styles.link}>
            {action.label}
          </ThemedText>
        )}
      </ThemedText>
    </>
  );
  if (action)
    return (
      <Touchable onPress={action.onPress} style={style}>
        {content}
      </Touchable>
    );
  return (
    <View accessible role={isAlert ? "alert" : undefined} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    width: "100%",
    flexDirection: "row",
    alignItems: "flex-start",
    gap: 10,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  link: { textDecorationLine: "underline" },
});
