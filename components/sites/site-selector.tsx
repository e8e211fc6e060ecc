import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Icon } from "~/components/ui/icon";
import { OptionSheet } from "~/components/ui/option-sheet";
import { Text } from "~/components/ui/text";
import { useSiteSelection } from "~/services/sites";

const ALL_SITES = "all";

/** Shows and changes the site that the user is working at. */
export function SiteSelector(): ReactElement | null {
  const { t } = useTranslation();
  const { sites, selectedSite, selectSite } = useSiteSelection();
  const [isOpen, setIsOpen] = useState(false);
  const name = selectedSite?.name ?? t("sites.all");
  if (sites.length === 0) return null;
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t("sites.site")}: ${name}`}
        disabled={sites.length === 1}
        onPress={() => setIsOpen(true)}
        className="-my-3 min-h-12 max-w-full flex-row items-center gap-1 self-start active:opacity-70"
      >
        <Icon name="map-marker-outline" size={20} />
        <Text variant="captionStrong" color="primary" numberOfLines={1} className="shrink">
          {name}
        </Text>
        {sites.length > 1 && <Icon name="chevron-down" size={20} />}
      </Pressable>
      {isOpen && (
        <OptionSheet
          title={t("sites.choose")}
          options={[
            { value: ALL_SITES, label: t("sites.all") },
            ...sites.map((site) => ({ value: site.id, label: site.name })),
          ]}
          selectedValues={[selectedSite?.id ?? ALL_SITES]}
          onSelect={(value) => selectSite(value === ALL_SITES ? null : value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
