import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button } from "~/components/ui/button";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { showToast } from "~/components/ui/toast";
import { useOutboxServices } from "~/providers/outbox";

/** Renders nothing until the draft is stored. */
export function DiscardDraftButton({
  id,
  onDiscarded,
}: {
  id: string;
  onDiscarded?: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { outbox } = useOutboxServices();
  const isStored = useStore(outbox.store, ({ items }) => id in items);
  const [isAsking, setIsAsking] = useState(false);
  if (!isStored) return null;

  async function discardDraft(): Promise<void> {
    setIsAsking(false);
    await outbox.removeItem(id);
    showToast(t("fill.draftDiscarded"));
    onDiscarded?.();
  }

  return (
    <>
      <Button
        variant="link"
        size="compact"
        icon="trash-can-outline"
        label={t("fill.discardDraft")}
        onPress={() => setIsAsking(true)}
        className="self-center"
      />
      {isAsking && (
        <ConfirmSheet
          isDestructive
          title={t("fill.discardTitle")}
          description={t("fill.discardMessage")}
          confirmLabel={t("common.discard")}
          onConfirm={() => discardDraft().catch(() => showToast(t("fill.discardFailed"), "danger"))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
