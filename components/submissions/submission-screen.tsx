import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { useScreenButtons } from "~/components/shell/use-screen-buttons";
import { Button } from "~/components/ui/button";
import { QueryState } from "~/components/ui/query-state";
import { showErrorToast, showToast } from "~/components/ui/toast";
import { parseFailure } from "~/lib/api/errors";
import type { SubmissionDetail } from "~/lib/api/generated";
import { useIsWide } from "~/lib/hooks/use-is-wide";
import { useCurrentUser } from "~/providers/account";
import { useApproveSubmission, useSubmissionQuery } from "~/services/submissions";

import { RejectSheet, SignoffSheet } from "./decision-sheets";
import { PdfButton } from "./pdf-button";
import { ReviseButton } from "./revise-button";
import { SubmissionView } from "./submission-detail";
import { useReviewQueue } from "./use-review-queue";

interface OpenSheet {
  Sheet: typeof RejectSheet;
  submission: SubmissionDetail;
}

export function SubmissionScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isWide = useIsWide();
  const query = useSubmissionQuery(id);
  const queue = useReviewQueue(id, query.data);
  const approve = useApproveSubmission();
  // Held here, so that a sheet stays open and shows the conflict when someone else decides first.
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const current = parseFailure(query.error).status === 404 ? undefined : query.data;
  const { buttonLayout, buildScreenProps } = useScreenButtons();

  function approveSubmission({ revision }: SubmissionDetail): void {
    approve.mutateAsync({ path: { id }, body: { revision } }).then(() => {
      showToast(t("submissions.approved"));
      queue.openNext();
    }, showErrorToast);
  }

  function renderButtons(submission: SubmissionDetail): ReactElement | null {
    if (submission.status === "rejected" && submission.userId === user.id) {
      return <ReviseButton submission={submission} {...buttonLayout} />;
    }
    if (submission.canSignOff) {
      return (
        <Button
          {...buttonLayout}
          icon="draw"
          label={t("submissions.signOff")}
          onPress={() => setOpenSheet({ Sheet: SignoffSheet, submission })}
        />
      );
    }
    if (!submission.canReview) return null;
    return (
      <>
        <Button
          {...buttonLayout}
          variant="dangerOutline"
          label={t("submissions.reject")}
          disabled={approve.isPending}
          onPress={() => setOpenSheet({ Sheet: RejectSheet, submission })}
        />
        <Button
          {...buttonLayout}
          icon="check"
          label={t("submissions.approve")}
          isLoading={approve.isPending}
          onPress={() => approveSubmission(submission)}
        />
      </>
    );
  }

  const skipButton = queue.hasNext ? (
    <Button
      variant="link"
      size="compact"
      label={t("submissions.skip")}
      disabled={approve.isPending}
      onPress={queue.openNext}
    />
  ) : undefined;
  const buttons = current && renderButtons(current);
  const wideButtons = current && (
    <>
      {skipButton}
      <PdfButton submission={current} variant="outline" />
      {buttons}
    </>
  );
  const position = queue.position && t("submissions.position", queue.position);
  return (
    <Screen
      title={(!isWide && position) || t("submissions.title")}
      subtitle={position ?? undefined}
      documentTitle={current?.title ?? t("submissions.title")}
      layout="scroll"
      onRefresh={query.refetch}
      actions={skipButton}
      {...buildScreenProps(isWide ? wideButtons : buttons)}
    >
      <QueryState query={query}>
        {(submission) => <SubmissionView submission={submission} />}
      </QueryState>
      {openSheet && (
        <openSheet.Sheet
          submission={openSheet.submission}
          onClose={() => setOpenSheet(null)}
          onDecided={() => {
            setOpenSheet(null);
            queue.openNext();
          }}
        />
      )}
    </Screen>
  );
}
