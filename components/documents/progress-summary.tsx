import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "~/components/ui/progress-bar";
import { Text } from "~/components/ui/text";
import { useAcknowledgementProgressQuery } from "~/services/documents";

export function ProgressSummary({ documentId }: { documentId: string }): ReactElement | null {
  const { t } = useTranslation();
  const progress = useAcknowledgementProgressQuery(documentId).data;
  if (!progress) return null;
  const label = t("documents.audience.progress", progress);
  const fraction = progress.acknowledgedCount / Math.max(progress.audienceCount, 1);
  return (
    <View className="gap-2">
      <ProgressBar fraction={fraction} label={label} />
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}
