import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import type { Locale } from "@tiba/core";
import { useMemo } from "react";
import type { FieldValues, Resolver } from "react-hook-form";
import type { z } from "zod";
import { useI18n } from ".";

/** Returns the form resolver for a schema that reads amounts in the current locale. */
export function useLocalizedResolver<Values extends FieldValues, Output>(
  createSchema: (locale: Locale) => z.ZodType<Output, Values>,
): Resolver<Values, unknown, Output> {
  const { locale } = useI18n();
  return useMemo(() => standardSchemaResolver(createSchema(locale)), [createSchema, locale]);
}
