import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { StatusBadge, StatusTile } from "~/components/submissions/status";
import { SyncNowButton } from "~/components/sync/sync-now-button";
import { SyncSummary } from "~/components/sync/sync-summary";
import { RowGroup } from "~/components/ui/card";
import { ListRow } from "~/components/ui/list-row";
import { Section } from "~/components/ui/section";
import { formatDateTime } from "~/lib/format/dates";
import { describeErrorCode } from "~/lib/format/errors";
import { useOutboxItems } from "~/services/outbox";

export default function SyncRoute(): ReactElement {
  const { t } = useTranslation();
  const items = useOutboxItems();
  const waiting = items.filter(({ status }) => status === "queued");
  const stopped = items.filter(({ status }) => status === "failed" || status === "refused");
  return (
    <Screen title={t("modules.sync")} footer={<SyncNowButton className="flex-1" />}>
      <SyncSummary />
      {waiting.length > 0 && (
        <Section title={t("sync.waiting")}>
          <RowGroup>
            {waiting.map((item) => (
              <ListRow
                key={item.id}
                title={item.title}
                subtitle={formatDateTime(item.updatedAt)}
                leading={<StatusTile status={item.status} />}
                trailing={<StatusBadge status={item.status} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {stopped.length > 0 && (
        <Section title={t("sync.couldNotSend")}>
          <RowGroup variant="danger">
            {stopped.map((item) => (
              <ListRow
                key={item.id}
                title={item.title}
                subtitle={describeErrorCode(item.failure?.code ?? "unknown")}
                leading={<StatusTile status={item.status} />}
                onPress={
                  item.status === "refused" ? () => router.push(`/fill/${item.id}`) : undefined
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
