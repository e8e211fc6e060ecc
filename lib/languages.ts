import { getLocales } from "expo-localization";

export const LANGUAGES = ["en", "es"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each name is in its own language, so that a reader finds it whichever one is active. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", es: "Español" };

const DEFAULT_NUMBER_LOCALES: Record<Language, string> = { en: "en", es: "es-419" };

/** The first of the device's preferred languages that has a translation, or English. */
export function getDeviceLanguage(): Language {
  const matches = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return matches[0] ?? "en";
}

/** Separators differ within a language (es-MX 1,234.5; es-AR 1.234,5), so the region is kept. */
export function getNumberLocale(language: Language): string {
  const deviceLocale = getLocales().find(({ languageCode }) => languageCode === language);
  // Not `languageTag`: a browser can report one that Intl refuses, such as en-US@posix.
  const region = deviceLocale?.regionCode;
  return region ? `${language}-${region}` : DEFAULT_NUMBER_LOCALES[language];
}
