import { LANGUAGES } from "~/lib/languages";
import en from "~/lib/locales/en.json";
import es from "~/lib/locales/es.json";

const ENGLISH_PLURAL_SUFFIX = /_(one|other)$/;

function flattenTexts(node, prefix = "") {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === "string" ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

const TEXTS = { en: new Map(flattenTexts(en)), es: new Map(flattenTexts(es)) };

/** The English keys, with each plural expanded to the forms that `language` has. */
function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...TEXTS.en.keys()].flatMap((key) =>
    ENGLISH_PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(ENGLISH_PLURAL_SUFFIX, `_${category}`))
      : [key],
  );
  return [...new Set(keys)];
}

function listPlaceholders(text) {
  return (text.match(/{{.*?}}/g) ?? []).sort().join();
}

describe.each(LANGUAGES)("language %s", (language) => {
  const texts = TEXTS[language];

  it("has every key and plural form", () => {
    expect(listExpectedKeys(language).filter((key) => !texts.has(key))).toEqual([]);
  });

  it("has no extra key", () => {
    const expectedKeys = new Set(listExpectedKeys(language));

    expect([...texts.keys()].filter((key) => !expectedKeys.has(key))).toEqual([]);
  });

  it("has no blank text", () => {
    expect([...texts].filter(([, text]) => !text.trim())).toEqual([]);
  });
});

it("uses the same placeholders in Spanish as in English", () => {
  const mismatches = [...TEXTS.es].filter(([key, text]) => {
    const english = TEXTS.en.get(key) ?? TEXTS.en.get(key.replace(/_many$/, "_other"));
    return english !== undefined && listPlaceholders(text) !== listPlaceholders(english);
  });

  expect(mismatches).toEqual([]);
});
