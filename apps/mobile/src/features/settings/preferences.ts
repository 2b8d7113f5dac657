import { useLocales } from "expo-localization";
import { useLayoutEffect } from "react";
import { useColorScheme } from "react-native";
import { z } from "zod";
import { setAppLocale } from "../../i18n";
import type { PlatformAdapters } from "../../services/platformAdapters";
import { createValueStore } from "../../services/storage/valueStore";
import { THEMES, type Theme } from "../../theme";

export const LANGUAGE_OPTIONS = ["device", "id", "en"] as const;
export const THEME_OPTIONS = ["system", "light", "dark"] as const;

export const languageSetting = createValueStore({
  name: "language",
  schema: z.enum(LANGUAGE_OPTIONS),
  defaultValue: "device",
});
export const themeSetting = createValueStore({
  name: "theme",
  schema: z.enum(THEME_OPTIONS),
  defaultValue: "system",
});

export function usePreferredTheme({ setColorScheme }: PlatformAdapters): Theme {
  const setting = themeSetting.useValue();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  useLayoutEffect(
    () => setColorScheme(setting === "system" ? "unspecified" : setting),
    [setting, setColorScheme],
  );
  return THEMES[setting === "system" ? systemScheme : setting];
}

/** Applies the language setting. Any device language other than English falls back to Indonesian. */
export function usePreferredLocale(): void {
  const setting = languageSetting.useValue();
  const deviceLocale = useLocales()[0].languageCode === "en" ? "en" : "id";
  const locale = setting === "device" ? deviceLocale : setting;
  useLayoutEffect(() => setAppLocale(locale), [locale]);
}
