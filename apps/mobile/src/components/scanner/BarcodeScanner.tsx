import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import { StatusBar } from "expo-status-bar";
import { useRef, useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useI18n } from "../../i18n";
import { useIsAppActive } from "../../services/deviceState";
import { getPlatformAdapters } from "../../services/platformAdapters";
import { createThemedStyles, SPACING } from "../../theme";
import { Button, ButtonRow } from "../controls/Button";
import { IconButton } from "../controls/IconButton";
import { EmptyState } from "../feedback/EmptyState";
import { Column } from "../layout/Flex";
import { TitleBar } from "../layout/StackScreen";
import { Viewfinder } from "./Viewfinder";

const UNCERTAIN_BARCODE_DELAY_MS = 800;

export interface ScanTarget {
  title: string;
  instruction: string;
  /** A barcode that does not parse as valid is ignored, and scanning continues. */
  parseBarcode: (text: string) => { kind: "valid"; value: string } | { kind: "invalid" };
  /** When false for a value, the scanner waits briefly for a better barcode on the same label. */
  isCertain?: (value: string) => boolean;
}

interface BarcodeScannerProps extends ScanTarget {
  onResult: (value: string) => void;
  onManualEntry: () => void;
  onClose: () => void;
}

export function BarcodeScanner({
  title,
  instruction,
  parseBarcode,
  isCertain,
  onResult,
  onManualEntry,
  onClose,
}: BarcodeScannerProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { BarcodeCamera, useCameraPermission } = getPlatformAdapters();
  const { status, requestPermission } = useCameraPermission();
  const isAppActive = useIsAppActive();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasResult = useRef(false);
  const firstReadTimeMs = useRef<number>(undefined);

  // The camera reports a barcode in every frame that shows it.
  function acceptBarcode(text: string): void {
    const barcode = parseBarcode(text);
    if (hasResult.current || barcode.kind === "invalid") return;
    firstReadTimeMs.current ??= Date.now();
    if (
      isCertain?.(barcode.value) === false &&
      Date.now() - firstReadTimeMs.current < UNCERTAIN_BARCODE_DELAY_MS
    )
      return;

    hasResult.current = true;
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    onResult(barcode.value);
  }

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <TitleBar
        title={title}
        leading={
          <IconButton icon="close" color="text" label={t("common.close")} onPress={onClose} />
        }
      />
      <Column isFlexible>
        {status === "granted" && isAppActive && (
          <BarcodeCamera isTorchOn={isTorchOn} onScan={acceptBarcode} />
        )}
        {status === "granted" && <Viewfinder instruction={instruction} />}
        {status !== "granted" && status !== "loading" && (
          <ScrollView contentContainerStyle={styles.permission}>
            <EmptyState
              icon="camera-outline"
              title={t(`scanner.${status}.title`)}
              message={t(`scanner.${status}.message`)}
            >
              {status === "blocked" ? (
                <Button label={t("scanner.openSettings")} onPress={Linking.openSettings} />
              ) : (
                <Button label={t("common.continue")} onPress={requestPermission} />
              )}
            </EmptyState>
          </ScrollView>
        )}
      </Column>
      <ButtonRow style={styles.buttons}>
        {status === "granted" && (
          <Button
            isSecondary
            icon={isTorchOn ? "flashlight" : "flashlight-outline"}
            tone={isTorchOn ? "warning" : "primary"}
            label={t(isTorchOn ? "scanner.torchOff" : "scanner.torch")}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
        <Button
          isSecondary
          icon="keypad-outline"
          label={t("scanner.manualEntry")}
          onPress={onManualEntry}
        />
      </ButtonRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  permission: { flexGrow: 1, justifyContent: "center", padding: SPACING.lg },
  buttons: { padding: SPACING.lg },
}));
