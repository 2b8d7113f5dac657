import type {
  BarcodeCameraProps,
  CameraPermission,
} from "@tiba/mobile/src/services/platformAdapters";
import { useState, type ReactElement } from "react";
import { SAMPLE_DEVICE } from "../mocks/filings/sampleFilings";
import { SAMPLE_WAYBILLS } from "../mocks/tracking/sampleWaybills";

const BARCODE_TEXTS = [SAMPLE_WAYBILLS.documentsRequested, SAMPLE_DEVICE.imei1];
const BAR_PATTERN =
  "repeating-linear-gradient(90deg, #111 0 2px, #fff 0 4px, #111 0 5px, #fff 0 8px, #111 0 12px, #fff 0 13px, #111 0 14px, #fff 0 17px)";

/** Grants the permission, unless localStorage has `cameraResponse` set to `denied` or `blocked`. */
export function useSimulatedCameraPermission(): CameraPermission {
  const [status, setStatus] = useState<CameraPermission["status"]>("undetermined");
  return {
    status,
    requestPermission() {
      const response = localStorage.getItem("cameraResponse");
      setStatus(response === "denied" || response === "blocked" ? response : "granted");
    },
  };
}

/** Shows a waybill and an IMEI barcode. A click on one scans it. */
export function SimulatedCamera({ isTorchOn, onScan }: BarcodeCameraProps): ReactElement {
  const background = `radial-gradient(${isTorchOn ? "#8A7550" : "#45392A"}, #0B0D10 75%)`;
  return (
    <div
      style={{
        position: "absolute",
        inset: 0,
        display: "grid",
        placeContent: "center",
        gap: 8,
        background,
      }}
    >
      {BARCODE_TEXTS.map((text) => (
        <button
          key={text}
          onClick={() => onScan(text)}
          style={{
            padding: "8px 14px 4px",
            border: 0,
            borderRadius: 6,
            background: "#fff",
            color: "#111",
          }}
        >
          <div style={{ width: 200, height: 36, background: BAR_PATTERN }} />
          {text}
        </button>
      ))}
    </div>
  );
}
