import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useActionsCaption } from "~/components/actions/use-tile-caption";
import { useDocumentsCaption } from "~/components/documents/use-tile-caption";
import { useEquipmentCaption } from "~/components/equipment/use-tile-caption";
import { useNewsCaption } from "~/components/news/use-tile-caption";
import { useReportsCaption } from "~/components/reports/use-tile-caption";
import { useRosterCaption } from "~/components/roster/use-tile-caption";
import { useDestinations, type Destination } from "~/components/shell/destinations";
import { Icon } from "~/components/ui/icon";
import { LinkPressable } from "~/components/ui/link-pressable";
import { Text } from "~/components/ui/text";
import { useFontScale } from "~/lib/hooks/use-font-scale";
import { useHasRole } from "~/providers/account";
import { useSiteFormsQuery } from "~/services/forms";

// Fits the longest module name on one line; with less room the tiles form one column.
const MIN_TILE_WIDTH = 164;

/** Live figures, where a module has one, in place of its fixed description. */
function useTileCaptions(): Partial<Record<Destination["name"], string>> {
  const { t } = useTranslation();
  const forms = useSiteFormsQuery().data;
  const clientCaption = useHasRole(["client"]) ? t("home.tiles.clientForms") : undefined;
  return {
    forms: forms?.length ? t("forms.availableCount", { count: forms.length }) : clientCaption,
    actions: useActionsCaption(),
    documents: useDocumentsCaption(),
    news: useNewsCaption(),
    roster: useRosterCaption(),
    equipment: useEquipmentCaption(),
    reports: useReportsCaption(),
  };
}

export function ModuleTiles(): ReactElement {
  const { t } = useTranslation();
  const captions = useTileCaptions();
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  const modules = useDestinations("work", "records").filter(
    (destination) => destination.name !== "home",
  );
  return (
    <View className="-m-1.5 flex-row flex-wrap pt-1 lg:pt-0">
      {modules.map(({ name, href, icon }) => (
        <View key={name} className="min-w-[50%] max-w-full grow p-1.5" style={{ flexBasis }}>
          <LinkPressable
            onPress={() => router.push(href)}
            className="min-h-16 grow flex-row items-center gap-2.5 rounded-2xl border border-primary-border bg-primary-tint px-3 py-2.5 active:opacity-70 lg:border-border lg:bg-surface web:hover:border-outline"
          >
            <Icon name={icon} />
            <View className="flex-1">
              <Text variant="captionStrong">{t(`modules.${name}`)}</Text>
              <Text variant="small" color="muted">
                {captions[name] ?? t(`home.tiles.${name}`)}
              </Text>
            </View>
          </LinkPressable>
        </View>
      ))}
    </View>
  );
}
