import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Column, Icon, Touchable, useDisclosure, ValueRow } from "../../../components";
import { useI18n } from "../../../i18n";
import { SPACING } from "../../../theme";

/** Shows the passport number masked until it is tapped. */
export function PassportRow({ passportNumber }: { passportNumber: string }): ReactElement {
  const { t } = useI18n();
  const visibility = useDisclosure();
  const maskedNumber = `${passportNumber.slice(0, 1)}••••${passportNumber.slice(5).slice(-3)}`;
  return (
    <Touchable
      aria-label={visibility.isOpen ? undefined : t("filings.showPassport")}
      onPress={visibility.toggleOpen}
      style={styles.row}
    >
      <Column isFlexible>
        <ValueRow
          label={t("filings.passport")}
          value={visibility.isOpen ? passportNumber : maskedNumber}
        />
      </Column>
      <Icon
        name={visibility.isOpen ? "eye-off-outline" : "eye-outline"}
        color="primary"
        size={18}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, marginVertical: -SPACING.md },
});
