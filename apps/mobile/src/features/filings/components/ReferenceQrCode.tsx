import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Column, DetailText, ThemedText } from "../../../components";
import { useI18n } from "../../../i18n";
import { useIsAppActive } from "../../../services/deviceState";
import { getPlatformAdapters } from "../../../services/platformAdapters";
import { FIXED_COLORS, RADIUS, SPACING } from "../../../theme";

const QR_CODE_SIZE = 190;
/** Four modules of the smallest QR version, which has 21. */
const QUIET_ZONE_SIZE = Math.ceil((4 * QR_CODE_SIZE) / 21);

function useRaisedBrightness(): void {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (!isFocused || !isAppActive) return;
    const pendingRestore = getPlatformAdapters().raiseBrightness();
    return () => void pendingRestore.then((restoreBrightness) => restoreBrightness());
  }, [isFocused, isAppActive]);
}

export function ReferenceQrCode({ reference }: { reference: string }): ReactElement {
  const { t } = useI18n();
  useRaisedBrightness();
  return (
    <Column style={styles.container}>
      <View accessible role="img" aria-label={t("filings.qrCode")} style={styles.quietZone}>
        <QRCode value={reference} size={QR_CODE_SIZE} color={FIXED_COLORS.qrCode.module} />
      </View>
      <ThemedText selectable variant="heading" isCentered>
        {reference}
      </ThemedText>
      <DetailText isCentered>{t("filings.qrCodeHint")}</DetailText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", paddingHorizontal: SPACING.sm, paddingBottom: SPACING.lg },
  quietZone: {
    padding: QUIET_ZONE_SIZE,
    marginTop: SPACING.md,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.qrCode.background,
  },
});
