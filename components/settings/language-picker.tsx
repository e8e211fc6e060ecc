import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { OptionSheet } from "~/components/ui/option-sheet";
import { getActiveLanguage } from "~/lib/i18n";
import { getDeviceLanguage, LANGUAGE_NAMES, LANGUAGES, type Language } from "~/lib/languages";
import { usePreferencesStore } from "~/lib/store/preferences";

function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = usePreferencesStore((state) => state.language);
  return (
    <OptionSheet<Language | "device">
      title={t("settings.language")}
      options={[
        {
          value: "device",
          label: t("settings.deviceLanguage"),
          description: LANGUAGE_NAMES[getDeviceLanguage()],
        },
        ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      selectedValues={[language ?? "device"]}
      onSelect={(value) =>
        usePreferencesStore.setState({ language: value === "device" ? null : value })
      }
      onClose={onClose}
    />
  );
}

/** Shows the active language and opens the choice: as a link on Sign in, or a row in Settings. */
export function LanguagePicker({ variant }: { variant: "link" | "row" }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const name = LANGUAGE_NAMES[getActiveLanguage()];
  return (
    <>
      {variant === "link" ? (
        <Button
          variant="link"
          size="compact"
          icon="translate"
          label={name}
          aria-label={t("settings.languageNamed", { name })}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <ListRow
          title={t("settings.language")}
          subtitle={name}
          leading={<IconTile icon="translate" />}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
