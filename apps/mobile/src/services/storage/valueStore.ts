import type { z } from "zod";
import { create } from "zustand";
import { registerStoreLoader } from "./deviceStorage";
import { createRecordStore } from "./recordStore";

const RECORD_KEY = "current";

interface ValueStoreOptions<Value> {
  name: string;
  schema: z.ZodType<Value>;
  defaultValue: NoInfer<Value>;
}

interface ValueStore<Value> {
  useValue: () => Value;
  getValue: () => Value;
  /** Resolves with whether the value was also written to the device. */
  setValue: (value: Value) => Promise<boolean>;
}

/** One setting or cache. A new value applies at once, and for this run even if the write fails. */
export function createValueStore<Value>({
  name,
  schema,
  defaultValue,
}: ValueStoreOptions<Value>): ValueStore<Value> {
  const recordStore = createRecordStore({ name, schema });
  const useStore = create(() => ({ value: defaultValue }));

  registerStoreLoader(async () => {
    useStore.setState({ value: recordStore.getRecords().get(RECORD_KEY) ?? defaultValue });
  });

  return {
    useValue: () => useStore((state) => state.value),
    getValue: () => useStore.getState().value,
    setValue(value) {
      useStore.setState({ value });
      return recordStore.updateRecord(RECORD_KEY, () => value);
    },
  };
}
