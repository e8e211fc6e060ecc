import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Screen } from "~/components/shell/screen";
import { OfflineContents } from "~/components/sync/offline-contents";
import { StoppedItem } from "~/components/sync/stopped-item";
import { SyncNowButton } from "~/components/sync/sync-now-button";
import { SyncSummary } from "~/components/sync/sync-summary";
import { WaitingItems } from "~/components/sync/waiting-items";
import { Notice } from "~/components/ui/notice";
import { Section } from "~/components/ui/section";
import { useOutboxServices } from "~/providers/outbox";
import { useUnsentItems } from "~/services/outbox";

export default function SyncRoute(): ReactElement {
  const { t } = useTranslation();
  const { unreadableCount, hasLoadFailed } = useStore(useOutboxServices().outbox.store);
  const items = useUnsentItems().reverse();
  const waiting = items.filter(({ status }) => status === "queued");
  const stopped = items.filter(({ status }) => status !== "queued");
  return (
    <Screen title={t("modules.sync")} footer={<SyncNowButton className="flex-1 lg:max-w-60" />}>
      {hasLoadFailed ? <Notice message={t("sync.loadFailed")} /> : <SyncSummary />}
      {unreadableCount > 0 && (
        <Notice tone="warning" message={t("sync.unreadable", { count: unreadableCount })} />
      )}
      {waiting.length > 0 && <WaitingItems items={waiting} />}
      {stopped.length > 0 && (
        <Section title={t("sync.couldNotSend")}>
          {stopped.map((item) => (
            <StoppedItem key={item.id} item={item} />
          ))}
        </Section>
      )}
      <OfflineContents />
    </Screen>
  );
}
