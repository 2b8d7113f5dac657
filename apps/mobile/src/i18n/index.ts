import type { Locale } from "@tiba/core";
import { createInstance, type TFunction } from "i18next";
import { create } from "zustand";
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

void i18n.init({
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

function createTranslator(locale: Locale): Translator {
  return { t: i18n.getFixedT(locale), locale };
}

export const useI18n = create(() => createTranslator("id"));

/** Changes the language of `useI18n`, and of `i18n.t` outside components. */
export function setAppLocale(locale: Locale): void {
  void i18n.changeLanguage(locale);
  useI18n.setState(createTranslator(locale));
}
