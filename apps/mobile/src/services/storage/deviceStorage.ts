import AsyncStorage from "@react-native-async-storage/async-storage";
import pLimit from "p-limit";
import { create } from "zustand";
import { i18n } from "../../i18n";
import { getPlatformAdapters } from "../platformAdapters";
import { showSnackbar } from "../snackbar";
import { clearKeyCache } from "./encryption";
import type { StorageFault } from "./recordCodec";

type StorageEntries = Awaited<ReturnType<typeof AsyncStorage.multiGet>>;

/** Replaces a store's state with its own `entries`, and adds the unreadable ones to `faultsByKey`. */
type StoreLoader = (
  entries: StorageEntries,
  faultsByKey: Map<string, StorageFault>,
) => Promise<void>;

const storeLoaders: StoreLoader[] = [];

/** Runs storage operations one at a time, so that each sees the result of the previous one. */
const enqueueOperation = pLimit(1);

/** The storage keys that could not be read. Their values are never overwritten. */
export const useStorageFaults = create<ReadonlyMap<string, StorageFault>>(() => new Map());

export class OverwriteRefusedError extends Error {}

export function registerStoreLoader(loadStore: StoreLoader): void {
  storeLoaders.push(loadStore);
}

async function readAllStores(): Promise<void> {
  clearKeyCache();
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const faultsByKey = new Map<string, StorageFault>();
  for (const loadStore of storeLoaders) await loadStore(entries, faultsByKey);
  useStorageFaults.setState(faultsByKey, true);
}

export function loadDeviceStorage(): Promise<void> {
  return enqueueOperation(readAllStores);
}

/** Queues `performWrite`. When it fails, tells the user and resolves with false. */
export async function runStorageWrite(performWrite: () => Promise<void>): Promise<boolean> {
  try {
    await enqueueOperation(performWrite);
    return true;
  } catch (error) {
    showSnackbar({
      message: i18n.t(
        error instanceof OverwriteRefusedError ? "storage.writeBlocked" : "storage.writeFailed",
      ),
    });
    return false;
  }
}

/** Deletes every record, unreadable ones included, and the encryption key. */
export function eraseDeviceStorage(): Promise<boolean> {
  return runStorageWrite(async () => {
    await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
    await getPlatformAdapters().deleteSecret("encryptionKey");
    await readAllStores();
  });
}

export function deleteUnreadableRecords(fault: StorageFault): Promise<boolean> {
  return runStorageWrite(async () => {
    const faultEntries = [...useStorageFaults.getState()];
    await AsyncStorage.multiRemove(
      faultEntries.filter(([, entryFault]) => entryFault === fault).map(([key]) => key),
    );
    useStorageFaults.setState(
      new Map(faultEntries.filter(([, entryFault]) => entryFault !== fault)),
      true,
    );
  });
}
