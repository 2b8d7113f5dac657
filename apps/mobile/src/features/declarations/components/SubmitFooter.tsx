import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, FieldFrame, Icon, ThemedText, Touchable } from "../../../components";
import { useI18n } from "../../../i18n";
import { SubmissionErrorNotice } from "../../filings";
import { declarationService } from "../declarations";

interface SubmitFooterProps {
  backButton: ReactNode;
  isSubmitting: boolean;
  error: Error | null;
  onSubmit: () => void;
}

/** The truthfulness confirmation and Submit. Leaving the review step resets the confirmation. */
export function SubmitFooter({
  backButton,
  isSubmitting,
  error,
  onSubmit,
}: SubmitFooterProps): ReactElement {
  const { t } = useI18n();
  const [confirmation, setConfirmation] = useState<"unchecked" | "checked" | "missing">(
    "unchecked",
  );
  const isChecked = confirmation === "checked";
  return (
    <>
      {error && (
        <SubmissionErrorNotice error={error} officialUrl={declarationService.officialUrl} />
      )}
      <View style={styles.confirmation}>
        <FieldFrame
          error={confirmation === "missing" ? t("validation.confirmationRequired") : undefined}
        >
          <Touchable
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => setConfirmation(isChecked ? "unchecked" : "checked")}
            style={styles.checkbox}
          >
            <Icon
              name={isChecked ? "checkbox" : "square-outline"}
              color={isChecked ? "primary" : "secondaryText"}
              size={26}
            />
            <ThemedText variant="small" maxFontSizeMultiplier={1.4}>
              {t("declarations.confirmation")}
            </ThemedText>
          </Touchable>
        </FieldFrame>
      </View>
      {backButton}
      <Button
        label={t("filings.submit")}
        isBusy={isSubmitting}
        onPress={isChecked ? onSubmit : () => setConfirmation("missing")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  confirmation: { width: "100%", marginVertical: -4 },
  checkbox: { flexDirection: "row", alignItems: "center", gap: 10 },
});
