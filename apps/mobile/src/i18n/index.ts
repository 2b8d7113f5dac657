import type { Locale } from "@tiba/core";
import { createInstance, type TFunction } from "i18next";
import { initReactI18next, useTranslation } from "react-i18next";
import * as en from "./en";
import * as id from "./id";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The keys of `Messages`, with any text. */
type Translation<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    en: { translation: { ...en } },
    id: { translation: { ...id } satisfies Translation<typeof en> },
  },
  lng: "id",
  fallbackLng: "id",
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

export interface Translator {
  t: TFunction;
  locale: Locale;
}

export function useI18n(): Translator {
  const { t } = useTranslation();
  return { t, locale: i18n.language === "en" ? "en" : "id" };
}
