import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { joinDetails } from "~/lib/format/text";
import { useFetchAhead, type OfflineCounts } from "~/services/fetch-ahead";

export function OfflineContents(): ReactElement {
  const { t } = useTranslation();
  const counts = useFetchAhead();
  const details = (Object.keys(counts) as (keyof OfflineCounts)[]).map((name) => {
    const count = counts[name];
    return count ? t(`sync.offlineCounts.${name}`, { count }) : null;
  });
  return (
    <Section title={t("sync.readyOffline")}>
      <Text variant="caption" color="muted">
        {joinDetails(...details) || t("sync.nothingOffline")}
      </Text>
    </Section>
  );
}
