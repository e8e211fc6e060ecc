import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen } from "~/components/shell/screen";
import { Badge } from "~/components/ui/badge";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { PagedList } from "~/components/ui/paged-list";
import { ProgressBar } from "~/components/ui/progress-bar";
import { Text } from "~/components/ui/text";
import { showErrorToast } from "~/components/ui/toast";
import type { Tone } from "~/components/ui/tones";
import type { ArchiveOutput, ArchiveStatus } from "~/lib/api/generated";
import { formatDate } from "~/lib/format/dates";
import { useDownload } from "~/services/downloads";
import { isArchivePending, useArchivesQuery, useCreateArchive } from "~/services/reports";

import { ArchiveSheet } from "./archive-sheet";
import { describeDateRange } from "./labels";

const STATUS_TONES: Record<ArchiveStatus, Tone> = {
  queued: "neutral",
  building: "primary",
  ready: "success",
  failed: "danger",
  expired: "neutral",
};

function DownloadButton({ archive }: { archive: ArchiveOutput }): ReactElement {
  const { t } = useTranslation();
  const download = useDownload();
  const [receivedBytes, setReceivedBytes] = useState(0);
  const label = t("archives.download");

  function downloadArchive(): void {
    setReceivedBytes(0);
    const fileName = `${archive.siteName} ${archive.dateFrom} ${archive.dateTo}.zip`;
    const path = `/reports/archives/${archive.id}/file`;
    download.mutateAsync({ path, fileName, onProgress: setReceivedBytes }).catch(showErrorToast);
  }

  return (
    <View className="gap-3">
      {download.isPending && (
        <ProgressBar fraction={receivedBytes / (archive.byteCount ?? 1)} label={label} />
      )}
      <Button
        size="compact"
        icon="tray-arrow-down"
        label={label}
        isLoading={download.isPending}
        onPress={downloadArchive}
      />
    </View>
  );
}

function ArchiveCard({ archive }: { archive: ArchiveOutput }): ReactElement {
  const { t } = useTranslation();
  const createArchive = useCreateArchive();
  const { status, siteId, dateFrom, dateTo, renderedCount, submissionCount, expiresAt } = archive;
  const note = t(`archives.notes.${status}`, {
    count: submissionCount,
    renderedCount,
    date: expiresAt && formatDate(expiresAt),
  });
  return (
    <Card className="gap-0 p-0 lg:flex-row lg:items-center lg:gap-6">
      <View className="lg:w-2/5">
        <ListRow
          title={archive.siteName}
          subtitle={describeDateRange(archive)}
          leading={<IconTile icon="folder-zip-outline" />}
          trailing={<Badge tone={STATUS_TONES[status]} label={t(`archives.statuses.${status}`)} />}
        />
      </View>
      <View className="gap-3 px-3.5 pb-3.5 lg:flex-1 lg:flex-row lg:items-center lg:py-3">
        <View className="lg:flex-1">
          {isArchivePending(archive) && (
            <View className="pb-3">
              <ProgressBar fraction={renderedCount / Math.max(submissionCount, 1)} label={note} />
            </View>
          )}
          <Text variant="caption">{note}</Text>
          <Text variant="caption" color="muted">
            {t("archives.requestedBy", {
              name: archive.requesterName,
              date: formatDate(archive.createdAt),
            })}
          </Text>
        </View>
        {status === "ready" && <DownloadButton archive={archive} />}
        {(status === "failed" || status === "expired") && (
          <Button
            variant="outline"
            size="compact"
            icon="refresh"
            label={t("archives.rebuild")}
            isLoading={createArchive.isPending}
            onPress={() =>
              createArchive.mutate(
                { body: { siteId, dateFrom, dateTo } },
                { onError: showErrorToast },
              )
            }
          />
        )}
      </View>
    </Card>
  );
}

export function ArchivesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useArchivesQuery();
  const [isRequesting, setIsRequesting] = useState(false);
  const request = { label: t("archives.new"), onPress: () => setIsRequesting(true) };
  return (
    <Screen
      title={t("archives.title")}
      subtitle={t("archives.summary")}
      primaryAction={request}
      layout="list"
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          // The key keeps a recycled card from showing another archive's download or request.
          <View key={item.id} className="pb-3">
            <ArchiveCard archive={item} />
          </View>
        )}
        empty={{
          icon: "folder-zip-outline",
          title: t("archives.emptyTitle"),
          message: t("archives.contents"),
          action: { ...request, label: t("archives.buildFirst"), icon: "plus" },
        }}
      />
      {isRequesting && <ArchiveSheet onClose={() => setIsRequesting(false)} />}
    </Screen>
  );
}
