import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen } from "~/components/shell/screen";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { IconTile } from "~/components/ui/icon-tile";
import { ProgressBar } from "~/components/ui/progress-bar";
import { Text } from "~/components/ui/text";
import { formatDateTime } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";
import { computeProgress } from "~/lib/sync/drafts";
import type { SubmissionItem } from "~/lib/sync/items";
import { useSiteNames } from "~/services/sites";

import { DiscardDraftButton } from "./discard-draft-button";

function DraftCard({ draft }: { draft: SubmissionItem }): ReactElement {
  const { t } = useTranslation();
  const getSiteName = useSiteNames();
  const { answered, total } = computeProgress(draft);
  const progress = t("fill.draftProgress", { answered, total });
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon="file-edit-outline" />
        <View className="flex-1">
          <Text variant="label">{progress}</Text>
          <Text variant="caption" color="muted">
            {joinDetails(getSiteName(draft.siteId), formatDateTime(draft.updatedAt))}
          </Text>
        </View>
      </View>
      <ProgressBar fraction={answered / Math.max(total, 1)} label={progress} />
      <View className="-mb-2 gap-1 lg:mb-0 lg:flex-row lg:items-center lg:gap-4">
        <Button label={t("fill.resume")} onPress={() => router.setParams({ id: draft.id })} />
        <DiscardDraftButton id={draft.id} />
      </View>
    </Card>
  );
}

interface ResumeScreenProps {
  title: string;
  drafts: SubmissionItem[];
  onStartNew: () => void;
}

export function ResumeScreen({ title, drafts, onStartNew }: ResumeScreenProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <Button
      variant="outline"
      icon="plus"
      label={t("fill.startNew")}
      onPress={onStartNew}
      className="flex-1 lg:max-w-60"
    />
  );
  return (
    <Screen title={title} footer={footer}>
      <View className="gap-1 pb-1">
        <Text variant="heading">{t("fill.resumeTitle", { count: drafts.length })}</Text>
        <Text color="muted">{t("fill.resumeMessage")}</Text>
      </View>
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </Screen>
  );
}
