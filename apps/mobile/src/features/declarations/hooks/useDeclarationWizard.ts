import { usePreventRemove } from "@react-navigation/native";
import { isArrivalTooFar, type DeclarationContent } from "@tiba/core";
import { useState } from "react";
import { useForm, useWatch, type FieldErrors, type UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";
import { useI18n } from "../../../i18n";
import { useLocalizedResolver } from "../../../i18n/useLocalizedResolver";
import { useStackNavigation } from "../../../navigation/routes";
import { showSnackbar } from "../../../services/snackbar";
import { useDraftAutosave, useFilingSubmission } from "../../filings";
import {
  createDeclarationSchema,
  EMPTY_DECLARATION,
  FIELDS_BY_STEP,
  STEP_NAMES,
  type DeclarationValues,
  type StepName,
} from "../declarationForm";
import { declarationService } from "../declarations";
import { useErrorRevalidation } from "./useErrorRevalidation";

/** The navigation actions of Android's back button and of the iOS back gesture. */
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

type DeclarationForm = UseFormReturn<DeclarationValues, unknown, DeclarationContent>;

interface DeclarationWizard {
  form: DeclarationForm;
  stepIndex: number;
  stepName: StepName;
  isDraftSaved: boolean | undefined;
  isSubmitting: boolean;
  submissionError: Error | null;
  openStep: (stepIndex: number) => void;
  /** Opens a step from the review, to which completing that step returns. */
  editStep: (stepIndex: number) => void;
  /** Validates the current step, then opens the next one. */
  completeStep: () => Promise<void>;
  submitDeclaration: () => Promise<void>;
}

export function useDeclarationWizard(recordKey: string): DeclarationWizard {
  const { t } = useI18n();
  const navigation = useStackNavigation();
  const form = useForm({
    resolver: useLocalizedResolver(createDeclarationSchema),
    defaultValues: declarationService.store.getRecords().get(recordKey)?.form ?? EMPTY_DECLARATION,
  });
  const stepIndex = useWatch({ control: form.control, name: "stepIndex" });
  const stepName = STEP_NAMES[stepIndex] ?? "traveller";
  const isDraftSaved = useDraftAutosave(declarationService, recordKey, form);
  const submission = useFilingSubmission(declarationService, recordKey, () =>
    navigation.replace("DeclarationDetail", { recordKey }),
  );
  const [isEditingFromReview, setIsEditingFromReview] = useState(false);
  useErrorRevalidation(form);

  function openStep(index: number): void {
    if (submission.isSubmitting) return;
    Keyboard.dismiss();
    setIsEditingFromReview(false);
    form.setValue("stepIndex", index);
  }

  usePreventRemove(stepIndex > 0, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) openStep(stepIndex - 1);
    else navigation.dispatch(action);
  });

  function submitContent(content: DeclarationContent): void {
    if (isArrivalTooFar(content.arrivalDate))
      showSnackbar({ message: t("validation.arrivalTooFar") });
    else submission.submitDraft(form.getValues(), content);
  }

  function openFirstInvalidStep(errors: FieldErrors<DeclarationValues>): void {
    openStep(
      STEP_NAMES.findIndex((name) => FIELDS_BY_STEP[name].some((fieldName) => fieldName in errors)),
    );
  }

  return {
    form,
    stepIndex,
    stepName,
    isDraftSaved,
    isSubmitting: submission.isSubmitting,
    submissionError: submission.error,
    openStep,
    editStep(index) {
      openStep(index);
      setIsEditingFromReview(true);
    },
    async completeStep() {
      const isValid = await form.trigger(FIELDS_BY_STEP[stepName], { shouldFocus: true });
      if (isValid) openStep(isEditingFromReview ? STEP_NAMES.indexOf("review") : stepIndex + 1);
    },
    submitDeclaration: form.handleSubmit(submitContent, openFirstInvalidStep),
  };
}
