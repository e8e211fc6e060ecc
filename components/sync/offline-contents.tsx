import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowGroup } from "~/components/ui/card";
import { Icon } from "~/components/ui/icon";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { useFetchAhead } from "~/services/fetch-ahead";
import { useOfflineDocumentCount } from "~/services/offline-documents";

const CONTENT_TYPES = [
  { name: "forms", icon: "clipboard-text-outline" },
  { name: "documents", icon: "folder-outline" },
  { name: "sites", icon: "map-marker-outline" },
  { name: "people", icon: "account-hard-hat-outline" },
  { name: "equipment", icon: "forklift" },
] as const;

export function OfflineContents(): ReactElement {
  const { t } = useTranslation();
  const counts = { ...useFetchAhead().counts, documents: useOfflineDocumentCount().savedCount };
  const storedTypes = CONTENT_TYPES.filter(({ name }) => counts[name]);
  return (
    <Section title={t("sync.readyOffline")}>
      {storedTypes.length === 0 ? (
        <Text variant="caption" color="muted">
          {t("sync.nothingOffline")}
        </Text>
      ) : (
        <RowGroup>
          {storedTypes.map(({ name, icon }) => (
            <View key={name} className="flex-row items-center gap-3 px-3.5 py-3">
              <Icon name={icon} color="muted" />
              <Text variant="value" className="flex-1">
                {t(`sync.offlineCounts.${name}`, { count: counts[name] })}
              </Text>
              <Icon name="check" color="success" />
            </View>
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
