import { create } from "zustand";

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface Snackbar {
  message: string;
  action?: LabeledAction;
}

export const useSnackbar = create<Snackbar | null>(() => null);

export function showSnackbar(snackbar: Snackbar): void {
  useSnackbar.setState(snackbar, true);
}

export function hideSnackbar(): void {
  useSnackbar.setState(null, true);
}

export function hideSnackbarMessage(message: string): void {
  if (useSnackbar.getState()?.message === message) hideSnackbar();
}
