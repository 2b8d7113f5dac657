import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import {
  act,
  cleanupAsync,
  fireEventAsync,
  renderAsync,
  screen,
} from "@testing-library/react-native";
import { useLocales } from "expo-localization";
import { AppState, Linking } from "react-native";
import { App } from "../src/App";
import { nativeAdapters } from "../src/nativeAdapters";
import { queryClient } from "../src/services/queryClient";

/** Advances the fake clock and runs the promises, timers and renders that become due. */
export async function advanceTime(durationMs = 400) {
  // Effects that pending promises cause must start their timers first.
  await act(() => jest.advanceTimersByTimeAsync(10));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the app with the production adapters. A second call restarts it from stored data. */
export async function launchApp({ isOnline = true, languageCode = "en", url = null } = {}) {
  await cleanupAsync();
  queryClient.clear();
  useLocales.mockReturnValue([{ languageCode }]);
  Linking.getInitialURL.mockResolvedValue(url);
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected: isOnline });
    return () => undefined;
  });
  await renderAsync(<App apiUrl="https://api.tiba.test" adapters={nativeAdapters} />);
  await advanceTime();
}

export async function pressControl(role, name) {
  // On iOS a tab has the button role too, and the Track tab has the Track button's text.
  const tabs = screen.queryAllByLabelText(/, tab, /);
  await fireEventAsync.press(
    screen.getAllByRole(role, { name }).findLast((control) => !tabs.includes(control)),
  );
  await advanceTime();
}

/** Presses the last button with `name`: a sheet's, when the screen under it has one too. */
export function pressButton(name) {
  return pressControl("button", name);
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEventAsync.changeText(screen.getAllByLabelText(label).at(-1), text);
  }
  await advanceTime();
}

export async function setConnectivity(isConnected) {
  await act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));
  await advanceTime();
}

export async function setAppState(state) {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(state)));
  await advanceTime();
}

function storeRecord(storageKey, data) {
  return AsyncStorage.setItem(`tiba/${storageKey}`, JSON.stringify({ formatVersion: 1, data }));
}

export function storeParcel(waybill, fields = {}) {
  const createdAt = "2027-01-05T00:00:00.000Z";
  return storeRecord(`parcels/${waybill}`, {
    id: waybill,
    waybill,
    createdAt,
    lastOpenedAt: createdAt,
    hasUnseenChange: false,
    ...fields,
  });
}

export async function readRawStorage() {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export function failStorageWrites() {
  AsyncStorage.setItem.mockRejectedValue(new Error("Simulated full disk"));
}
