import { useEffect } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

/** Returns the path of each error in the nested `errors`. */
function listErrorPaths(errors: object): string[] {
  return Object.entries(errors).flatMap(([key, error]) =>
    error?.message ? key : listErrorPaths(error ?? {}).map((path) => `${key}.${path}`),
  );
}

/** Revalidates the fields that show an error on each change. The form does so only after a submit. */
export function useErrorRevalidation<Values extends FieldValues, Output>({
  subscribe,
  trigger,
}: UseFormReturn<Values, unknown, Output>): void {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ errors = {} }) {
          const errorPaths = listErrorPaths(errors) as FieldPath<Values>[];
          if (errorPaths.length > 0) void trigger(errorPaths);
        },
      }),
    [subscribe, trigger],
  );
}
