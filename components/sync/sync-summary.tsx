import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "~/components/ui/badge";
import { Card } from "~/components/ui/card";
import { ProgressBar } from "~/components/ui/progress-bar";
import { Text } from "~/components/ui/text";
import { formatDateTime } from "~/lib/format/dates";
import { useIsOnline } from "~/lib/hooks/use-is-online";
import { useFetchAhead } from "~/services/fetch-ahead";
import { useUnsentItems, useUploadState } from "~/services/outbox";

import { computeFraction, describeUnsentCount } from "./item-details";

export function SyncSummary(): ReactElement {
  const { t } = useTranslation();
  const items = useUnsentItems();
  const isOnline = useIsOnline();
  const { activeItems, deliveredCount } = useUploadState();
  const { syncedAt } = useFetchAhead();
  const queued = items.filter(({ status }) => status === "queued");
  const stoppedCount = items.length - queued.length;
  const isSending = isOnline && queued.some(({ id }) => id in activeItems);
  const total = deliveredCount + queued.length;
  const completed = queued.reduce(
    (sum, { id }) => sum + computeFraction(activeItems[id]),
    deliveredCount,
  );

  function describeStatus(): string {
    if (isSending) return t("sync.sending", { number: deliveredCount + 1, total });
    if (queued.length > 0) return describeUnsentCount(queued);
    return stoppedCount > 0 ? t("sync.notSent", { count: stoppedCount }) : t("sync.allSent");
  }

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
        <Text variant="heading" className="max-w-full">
          {describeStatus()}
        </Text>
        {isOnline ? (
          <Badge tone="success" icon="wifi" label={t("sync.online")} />
        ) : (
          <Badge icon="wifi-off" label={t("sync.offline")} />
        )}
      </View>
      {queued.length > 0 && stoppedCount > 0 && (
        <Text variant="captionStrong" color="danger">
          {t("sync.notSent", { count: stoppedCount })}
        </Text>
      )}
      {isSending && <ProgressBar fraction={completed / total} label={describeStatus()} />}
      {syncedAt > 0 && (
        <Text variant="caption" color="muted">
          {t("sync.lastFullSync", { time: formatDateTime(new Date(syncedAt).toISOString()) })}
        </Text>
      )}
    </Card>
  );
}
