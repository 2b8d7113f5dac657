import { useEffect, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import type { FilingService } from "../filingService";

/** Stores the form after every change. Returns whether the last write succeeded, once there is one. */
export function useDraftAutosave<Form extends FieldValues, Content>(
  service: FilingService<Form, Content>,
  recordKey: string,
  { subscribe }: UseFormReturn<Form, unknown, Content>,
): boolean | undefined {
  const [isSaved, setIsSaved] = useState<boolean>();
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // The form mutates `values` in place.
        callback: ({ values }) =>
          void service.saveFilingDraft(recordKey, structuredClone(values)).then(setIsSaved),
      }),
    [service, recordKey, subscribe],
  );
  return isSaved;
}
