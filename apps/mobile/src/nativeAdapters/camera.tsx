import {
  CameraView,
  useCameraPermissions,
  type BarcodeSettings,
  type PermissionResponse,
} from "expo-camera";
import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useIsAppActive } from "../services/deviceState";
import type { BarcodeCameraProps, CameraPermission } from "../services/platformAdapters";

/** The symbologies of shipping labels and IMEI stickers. Product codes (EAN, UPC) are left out. */
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ["code128", "code39", "code93", "codabar", "qr"],
};

function getPermissionStatus(response: PermissionResponse | null): CameraPermission["status"] {
  if (!response) return "loading";
  return response.granted || response.canAskAgain ? response.status : "blocked";
}

export function useCameraPermission(): CameraPermission {
  const [response, requestPermission, reloadPermission] = useCameraPermissions();
  const isAppActive = useIsAppActive();

  // The user may have changed the permission in the system settings.
  useEffect(() => {
    if (isAppActive) void reloadPermission();
  }, [isAppActive, reloadPermission]);

  return {
    status: getPermissionStatus(response),
    requestPermission: () => void requestPermission(),
  };
}

export function BarcodeCamera({ isTorchOn, onScan }: BarcodeCameraProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
