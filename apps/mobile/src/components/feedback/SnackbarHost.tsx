import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hideSnackbar, useSnackbar } from "../../services/snackbar";
import { RADIUS, SPACING, ThemeContext, THEMES, useTheme } from "../../theme";
import { ThemedText } from "../content/ThemedText";
import { TextButton } from "../controls/TextButton";
import { Row } from "../layout/Flex";
import { useAnnouncement } from "./useAnnouncement";

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;

export function SnackbarHost(): ReactElement | null {
  const snackbar = useSnackbar();
  const inverseTheme = useTheme().scheme === "dark" ? THEMES.light : THEMES.dark;
  const insets = useSafeAreaInsets();
  useAnnouncement(snackbar?.message);

  useEffect(() => {
    if (!snackbar) return;
    const timer = setTimeout(hideSnackbar, snackbar.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  if (!snackbar) return null;
  const { message, action } = snackbar;
  return (
    <ThemeContext value={inverseTheme}>
      <KeyboardStickyView
        style={[
          styles.position,
          { bottom: insets.bottom + BOTTOM_OFFSET, pointerEvents: action ? "auto" : "none" },
        ]}
      >
        <Row
          role="status"
          gap="md"
          style={[styles.snackbar, { backgroundColor: inverseTheme.tints.neutral }]}
        >
          <ThemedText variant="small" style={styles.message}>
            {message}
          </ThemedText>
          {action && (
            <TextButton
              label={action.label}
              onPress={() => {
                hideSnackbar();
                action.onPress();
              }}
            />
          )}
        </Row>
      </KeyboardStickyView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  position: { position: "absolute", left: SPACING.lg, right: SPACING.lg },
  snackbar: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    boxShadow: THEMES.dark.cardShadow,
  },
  message: { flex: 1, paddingVertical: 14 },
});
