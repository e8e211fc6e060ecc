import { router } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { showToast } from "~/components/ui/toast";
import type { SubmissionDetail } from "~/lib/api/generated";
import { createRevisionDraft } from "~/lib/sync/drafts";
import { useOutboxServices } from "~/providers/outbox";

interface ReviseButtonProps extends Pick<ComponentProps<typeof Button>, "size" | "className"> {
  submission: SubmissionDetail;
}

/** Opens the next revision of a rejected submission, resuming it if it was started earlier. */
export function ReviseButton({ submission, ...layout }: ReviseButtonProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useOutboxServices();

  async function openRevision(): Promise<void> {
    if (!outbox.getItem(submission.id)) await outbox.writeDraft(createRevisionDraft(submission));
    const isDraft = outbox.getItem(submission.id)?.status === "draft";
    router.push(isDraft ? `/fill/${submission.id}` : "/sync");
  }

  return (
    <Button
      icon="pencil-outline"
      label={t("submissions.revise")}
      onPress={() => openRevision().catch(() => showToast(t("fill.saveFailed"), "danger"))}
      {...layout}
    />
  );
}
