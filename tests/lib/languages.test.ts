import { getLocales } from "expo-localization";

import { formatDate } from "~/lib/format/dates";
import { describeErrorCode } from "~/lib/format/errors";
import { describeNotification } from "~/lib/format/notifications";
import { formatNumber } from "~/lib/format/numbers";
import { getActiveLanguage, i18n } from "~/lib/i18n";
import { usePreferencesStore } from "~/lib/store/preferences";

jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => []) }));

function setLanguages(deviceTags, language = null) {
  getLocales.mockReturnValue(
    deviceTags.map((tag) => ({ languageCode: tag.slice(0, 2), regionCode: tag.slice(3) })),
  );
  usePreferencesStore.setState({ language });
}

it.each([
  [["es-MX", "en-US"], null, "es"],
  [["pt-BR", "es-AR"], null, "es"],
  [["fr-FR"], null, "en"],
  [["es-MX"], "en", "en"],
])("resolves device languages %j and choice %s to %s", (deviceTags, language, expected) => {
  setLanguages(deviceTags, language);

  expect(getActiveLanguage()).toBe(expected);
});

it.each([
  ["en", "27 Dec 2026"],
  ["es", "27 dic 2026"],
])("formats a date in language %s as %s", (language, expected) => {
  setLanguages(["en-GB"], language);

  expect(formatDate("2026-12-27")).toBe(expected);
});

it.each([
  ["es-MX", "12,345.5"],
  ["es-AR", "12.345,5"],
  ["en-GB", "12,345.5"],
])("formats a Spanish number on a %s device as %s", (deviceTag, expected) => {
  setLanguages([deviceTag], "es");

  expect(formatNumber(12345.5)).toBe(expected);
});

it("formats a number inside a text for the device's region", () => {
  setLanguages(["es-MX"]);

  expect(i18n.t("reports.results.rowCount", { count: 12345 })).toBe("12,345 filas");
});

it("words a notification in the active language", () => {
  setLanguages(["es-MX"]);

  const text = describeNotification({ type: "actionAssigned", subject: "", personName: "Ana" });

  expect(text).toBe("Ana te asignó una acción");
});

it("words an API error in the active language", () => {
  setLanguages(["es-MX"]);

  expect(describeErrorCode("forbidden")).toBe("No tienes permiso para hacer eso.");
});
