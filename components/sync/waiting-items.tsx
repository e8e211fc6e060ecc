import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "~/components/ui/badge";
import { RowGroup } from "~/components/ui/card";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { ProgressBar } from "~/components/ui/progress-bar";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { formatScore } from "~/lib/format/numbers";
import type { ItemProgress } from "~/lib/sync/delivery";
import type { OutboxItem } from "~/lib/sync/items";
import { useUploadState } from "~/services/outbox";

import { computeFraction, describeContents, describeProgress } from "./item-details";

/** The rest are only counted: they need nothing from the user, and the list renders often. */
const MAX_ROW_COUNT = 20;

function SendingRow({ title, progress }: { title: string; progress: ItemProgress }): ReactElement {
  const fraction = computeFraction(progress);
  return (
    <>
      <ListRow
        title={title}
        subtitle={describeProgress(progress)}
        leading={<IconTile icon="cloud-upload-outline" />}
        trailing={
          <Text variant="caption" color="muted">
            {formatScore(fraction * 100)}
          </Text>
        }
      />
      <View className="-mt-1 px-3.5 pb-3">
        <ProgressBar fraction={fraction} label={title} />
      </View>
    </>
  );
}

const QueuedRow = memo(function QueuedRow({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={item.title}
      subtitle={describeContents(item)}
      leading={<IconTile icon="clock-outline" tone="warning" />}
      trailing={
        <Badge tone="warning" label={t(item.failureCount > 0 ? "sync.retrying" : "sync.queued")} />
      }
    />
  );
});

/** `items` are in the order of sending. */
export function WaitingItems({ items }: { items: OutboxItem[] }): ReactElement {
  const { t } = useTranslation();
  const { activeItems } = useUploadState();
  return (
    <Section title={t("sync.waiting")}>
      <RowGroup>
        {items.slice(0, MAX_ROW_COUNT).map((item) => {
          const progress = activeItems[item.id];
          return progress ? (
            <SendingRow key={item.id} title={item.title} progress={progress} />
          ) : (
            <QueuedRow key={item.id} item={item} />
          );
        })}
      </RowGroup>
      {items.length > MAX_ROW_COUNT && (
        <Text variant="caption" color="muted">
          {t("sync.moreWaiting", { count: items.length - MAX_ROW_COUNT })}
        </Text>
      )}
    </Section>
  );
}
