import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowGroup } from "~/components/ui/card";
import { Icon, type IconName } from "~/components/ui/icon";
import { Notice } from "~/components/ui/notice";
import { Section } from "~/components/ui/section";
import { SkeletonRows } from "~/components/ui/skeleton";
import { Text } from "~/components/ui/text";
import { useFetchAhead } from "~/services/fetch-ahead";
import { useFormsQuery } from "~/services/forms";
import { useOfflineDocumentCount } from "~/services/offline-documents";
import { useSitesQuery } from "~/services/sites";

const CONTENT_TYPES = [
  { name: "forms", icon: "clipboard-text-outline" },
  { name: "documents", icon: "folder-outline" },
  { name: "sites", icon: "map-marker-outline" },
  { name: "people", icon: "account-hard-hat-outline" },
  { name: "equipment", icon: "forklift" },
] as const;

interface ContentRowProps {
  icon: IconName;
  label: string;
  isComplete: boolean;
}

function ContentRow({ icon, label, isComplete }: ContentRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-3.5 py-3">
      <Icon name={icon} color="muted" />
      <Text variant="value" className="flex-1">
        {label}
      </Text>
      <Icon
        name={isComplete ? "check" : "clock-outline"}
        color={isComplete ? "success" : "warning"}
      />
    </View>
  );
}

export function OfflineContents(): ReactElement {
  const { t } = useTranslation();
  const recordCounts = useFetchAhead().counts;
  // No form can be started without both.
  const requiredQueries = [useFormsQuery(), useSitesQuery()];
  const isLoading = requiredQueries.some((query) => query.isLoading);
  const isIncomplete = requiredQueries.some((query) => query.isLoadingError);
  const { savedCount, keptCount } = useOfflineDocumentCount();
  const counts = { ...recordCounts, documents: keptCount };
  const rows = CONTENT_TYPES.filter(({ name }) => counts[name]).map(({ name, icon }) => {
    const isComplete = name !== "documents" || savedCount === keptCount;
    const label = isComplete
      ? t(`sync.offlineCounts.${name}`, { count: counts[name] })
      : t("sync.partialDocuments", { savedCount, count: keptCount });
    return <ContentRow key={name} icon={icon} label={label} isComplete={isComplete} />;
  });

  function renderContents(): ReactElement | null {
    if (rows.length > 0) return <RowGroup>{rows}</RowGroup>;
    if (isIncomplete) return null;
    if (isLoading) return <SkeletonRows rowCount={3} />;
    return (
      <Text variant="caption" color="muted">
        {t("sync.nothingOffline")}
      </Text>
    );
  }

  return (
    <Section title={t("sync.readyOffline")}>
      {isIncomplete && <Notice tone="warning" message={t("sync.downloadFailed")} />}
      {renderContents()}
    </Section>
  );
}
