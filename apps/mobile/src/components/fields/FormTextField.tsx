import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useI18n } from "../../i18n";
import { translateFieldError } from "../../i18n/fieldErrors";
import { TextField, type TextFieldProps } from "./TextField";

export interface FormTextFieldProps extends TextFieldProps {
  /** Path of the field in the enclosing `FormProvider`. */
  name: string;
  /** Path of the field that the return key focuses. */
  nextName?: string;
  /** Rewrites the text after each edit. */
  formatText?: (text: string) => string;
  /** Paths of the fields to validate again when this one changes. */
  dependentNames?: string[];
  /** Returns an error message that quotes the invalid `text`, instead of the general one. */
  describeError?: (text: string) => string | undefined;
}

export function FormTextField({
  name,
  nextName,
  formatText,
  dependentNames,
  describeError,
  ...fieldProps
}: FormTextFieldProps): ReactElement {
  const { t } = useI18n();
  const { setFocus } = useFormContext();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<Record<string, string>>({ name, rules: { deps: dependentNames } });
  const errorCode = fieldState.error?.message;
  const returnKeyProps: Partial<TextFieldProps> = nextName
    ? { returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: () => setFocus(nextName) }
    : { returnKeyType: "done" };
  return (
    <TextField
      ref={ref}
      value={value}
      error={errorCode && (describeError?.(value) ?? translateFieldError(errorCode, t))}
      onChangeText={(text) => onChange(formatText?.(text) ?? text)}
      onBlur={onBlur}
      {...returnKeyProps}
      {...fieldProps}
    />
  );
}
