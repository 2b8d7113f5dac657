import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { ScrollView } from "react-native";
import { Button, EmptyState } from "../components";
import { useI18n } from "../i18n";
import { createThemedStyles, SPACING } from "../theme";

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useI18n();
  return (
    <ScrollView contentContainerStyle={useStyles().screen}>
      <EmptyState
        icon="bandage-outline"
        tone="warning"
        title={t("errors.crash.title")}
        message={t("errors.crash.message")}
      >
        <Button label={t("errors.crash.restart")} onPress={resetErrorBoundary} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flexGrow: 1,
    justifyContent: "center",
    padding: SPACING.lg,
    backgroundColor: colors.background,
  },
}));
