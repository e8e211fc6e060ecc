import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { AppState } from "react-native";

import { setPageLanguage } from "./device/page-language";
import { getDeviceLanguage, getNumberLocale, type Language } from "./languages";
import en from "./locales/en.json";
import es from "./locales/es.json";
import { usePreferencesStore } from "./store/preferences";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

let numberLocale = "en";

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  resources: { en: { translation: en }, es: { translation: es } },
  initAsync: false,
  // React renders strings as text, and users' text must not be read as a nested key.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

// The built-in `number` format knows the language but not the device's region.
i18n.services.formatter?.add("number", (value: number) => value.toLocaleString(numberLocale));

export function getActiveLanguage(): Language {
  return i18n.language as Language;
}

export function getActiveNumberLocale(): string {
  return numberLocale;
}

function applyLanguage(): void {
  const language = usePreferencesStore.getState().language ?? getDeviceLanguage();
  numberLocale = getNumberLocale(language);
  setPageLanguage(language);
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

applyLanguage();
usePreferencesStore.subscribe(applyLanguage);
// Android keeps the app running while the user changes the device's language.
AppState.addEventListener("change", applyLanguage);
