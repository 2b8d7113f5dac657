import { useIsFocused } from "@react-navigation/native";
import { useRef, type ReactElement } from "react";
import { Keyboard, Modal, Platform } from "react-native";
import { ThemeContext, THEMES } from "../../theme";
import { IconButton } from "../controls/IconButton";
import { useDisclosure } from "../sheets/useDisclosure";
import { BarcodeScanner, type ScanTarget } from "./BarcodeScanner";

interface ScanButtonProps extends ScanTarget {
  onResult: (value: string) => void;
  /** Called after the scanner has closed, so that a text field can take the focus. */
  onManualEntry: () => void;
}

/** Opens the full-screen barcode scanner. */
export function ScanButton({ onResult, onManualEntry, ...target }: ScanButtonProps): ReactElement {
  const scanner = useDisclosure();
  const isScreenFocused = useIsFocused();
  const isManualEntryPending = useRef(false);

  function finishDismissal(): void {
    if (isManualEntryPending.current) onManualEntry();
    isManualEntryPending.current = false;
  }

  function startManualEntry(): void {
    isManualEntryPending.current = true;
    scanner.close();
    // Android has no `onDismiss` event.
    if (Platform.OS === "android") requestAnimationFrame(finishDismissal);
  }

  return (
    <>
      <IconButton
        icon="scan-outline"
        label={target.title}
        onPress={() => {
          Keyboard.dismiss();
          scanner.open();
        }}
      />
      <Modal
        visible={scanner.isOpen && isScreenFocused}
        statusBarTranslucent
        navigationBarTranslucent
        animationType="fade"
        aria-label={target.title}
        onRequestClose={scanner.close}
        onDismiss={finishDismissal}
      >
        <ThemeContext value={THEMES.dark}>
          <BarcodeScanner
            {...target}
            onResult={(value) => {
              scanner.close();
              onResult(value);
            }}
            onManualEntry={startManualEntry}
            onClose={scanner.close}
          />
        </ThemeContext>
      </Modal>
    </>
  );
}
