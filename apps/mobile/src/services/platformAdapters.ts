import type { IsoDate } from "@tiba/core";
import type { ComponentType } from "react";

type SecretName = "encryptionKey" | "accessToken";

export interface CameraPermission {
  /** `denied` can be asked again; `blocked` can only be changed in the system settings. */
  status: "loading" | "undetermined" | "granted" | "denied" | "blocked";
  requestPermission: () => void;
}

export interface BarcodeCameraProps {
  isTorchOn: boolean;
  onScan: (barcodeText: string) => void;
}

export interface DatePickerProps {
  title: string;
  value: IsoDate;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  onSelect: (date: IsoDate) => void;
  onClose: () => void;
}

/** The device capabilities that an entry point passes to `App`. */
export interface PlatformAdapters {
  readSecret: (name: SecretName) => Promise<string | null>;
  writeSecret: (name: SecretName, value: string) => Promise<void>;
  deleteSecret: (name: SecretName) => Promise<void>;
  shareText: (message: string) => Promise<void>;
  /** Sets full screen brightness and resolves with the function that restores it. */
  raiseBrightness: () => Promise<() => Promise<void>>;
  /** Sets the theme of system dialogs and sheets. */
  setColorScheme: (scheme: "light" | "dark" | "unspecified") => void;
  useCameraPermission: () => CameraPermission;
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
  /** Opens when it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}

let currentAdapters: PlatformAdapters | undefined;

export function setPlatformAdapters(adapters: PlatformAdapters): void {
  currentAdapters = adapters;
}

export function getPlatformAdapters(): PlatformAdapters {
  if (!currentAdapters)
    throw new Error("getPlatformAdapters was called before setPlatformAdapters");
  return currentAdapters;
}
