import { useMutation } from "@tanstack/react-query";
import { Keyboard } from "react-native";
import type { FilingService } from "../filingService";

interface FilingSubmission<Form, Content> {
  submitDraft: (form: Form, content: Content) => void;
  isSubmitting: boolean;
  /** Why the record is still a draft. */
  error: Error | null;
}

/** Calls `onSent` once the record has left the draft state, with or without an answer. */
export function useFilingSubmission<Form, Content>(
  service: FilingService<Form, Content>,
  recordKey: string,
  onSent: () => void,
): FilingSubmission<Form, Content> {
  const { mutate, isPending, error } = useMutation({
    mutationFn: ({ form, content }: { form: Form; content: Content }) =>
      service.submitFiling(recordKey, form, content),
  });

  function reportIfSent(): void {
    const state = service.store.getRecords().get(recordKey)?.state ?? "draft";
    if (state !== "draft") onSent();
  }

  return {
    submitDraft(form, content) {
      Keyboard.dismiss();
      mutate({ form: structuredClone(form), content }, { onSettled: reportIfSent });
    },
    isSubmitting: isPending,
    error,
  };
}
