import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";
import { create } from "zustand";
import { i18n } from "../../i18n";
import { showSnackbar } from "../snackbar";
import {
  runStorageWrite,
  OverwriteRefusedError,
  registerStoreLoader,
  useStorageFaults,
} from "./deviceStorage";
import { decodeRecord, encodeRecord } from "./recordCodec";

interface RecordStoreOptions<Data> {
  /** Part of each storage key, `tiba/<name>/<key>`, and so of the storage format. */
  name: string;
  schema: z.ZodType<Data>;
  isEncrypted?: boolean;
}

/** State changes only after the write has succeeded. Each write resolves with whether it did. */
export interface RecordStore<Data> {
  useRecords: () => ReadonlyMap<string, Data>;
  useRecord: (key: string) => Data | undefined;
  getRecords: () => ReadonlyMap<string, Data>;
  /** Stores what `getNextRecord` returns for the current record; undefined deletes it. */
  updateRecord: (
    key: string,
    getNextRecord: (record: Data | undefined) => Data | undefined,
  ) => Promise<boolean>;
  /** Deletes the record and shows `message` with an Undo action. */
  deleteWithUndo: (key: string, message: string) => Promise<boolean>;
}

export function createRecordStore<Data>({
  name,
  schema,
  isEncrypted = false,
}: RecordStoreOptions<Data>): RecordStore<Data> {
  const keyPrefix = `tiba/${name}/`;
  const useStore = create<ReadonlyMap<string, Data>>(() => new Map());

  registerStoreLoader(async (entries, faultsByKey) => {
    const records = new Map<string, Data>();
    for (const [storageKey, text] of entries) {
      if (!storageKey.startsWith(keyPrefix)) continue;
      const result = await decodeRecord(text ?? "", schema);
      if ("fault" in result) faultsByKey.set(storageKey, result.fault);
      else records.set(storageKey.slice(keyPrefix.length), result.data);
    }
    useStore.setState(records, true);
  });

  const updateRecord: RecordStore<Data>["updateRecord"] = (key, getNextRecord) =>
    runStorageWrite(async () => {
      const storageKey = keyPrefix + key;
      const records = new Map(useStore.getState());
      const nextRecord = getNextRecord(records.get(key));
      if (nextRecord === records.get(key)) return;
      if (useStorageFaults.getState().has(storageKey)) {
        throw new OverwriteRefusedError(
          `An unreadable record must not be overwritten (name=${name})`,
        );
      }

      if (nextRecord === undefined) {
        await AsyncStorage.removeItem(storageKey);
        records.delete(key);
      } else {
        await AsyncStorage.setItem(storageKey, await encodeRecord(nextRecord, isEncrypted));
        records.set(key, nextRecord);
      }
      useStore.setState(records, true);
    });

  return {
    useRecords: () => useStore(),
    useRecord: (key) => useStore((records) => records.get(key)),
    getRecords: useStore.getState,
    updateRecord,
    async deleteWithUndo(key, message) {
      const deletedRecord = useStore.getState().get(key);
      const restoreRecord = (): void => void updateRecord(key, (record) => record ?? deletedRecord);
      const isDeleted = await updateRecord(key, () => undefined);
      if (isDeleted)
        showSnackbar({ message, action: { label: i18n.t("common.undo"), onPress: restoreRecord } });
      return isDeleted;
    },
  };
}
