import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "~/components/ui/button";
import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { showErrorToast, showToast } from "~/components/ui/toast";
import type { SubmissionDetail } from "~/lib/api/generated";
import { getFirstName } from "~/lib/format/text";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { optionalTextSchema } from "~/lib/input-schemas";
import { useApproveSubmission, useRejectSubmission } from "~/services/submissions";

const schema = z.object({ reason: optionalTextSchema.min(1, "reason_required") });

interface ReviewProps {
  submission: SubmissionDetail;
}

function RejectSheet({ submission, onClose }: ReviewProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const reject = useRejectSubmission();
  const { id, revision, userName } = submission;
  const form = useSubmitForm({
    schema,
    defaultValues: { reason: "" },
    async onSubmit({ reason }) {
      await reject.mutateAsync({ path: { id }, body: { revision, reason } });
      showToast(t("submissions.rejected"));
      onClose();
    },
  });
  return (
    <FormSheet
      isDestructive
      form={form}
      title={t("submissions.rejectTitle")}
      description={t("submissions.rejectMessage", { name: getFirstName(userName) })}
      confirmLabel={t("submissions.reject")}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t("submissions.reason")}
        multiline
      />
    </FormSheet>
  );
}

export function ReviewButtons({ submission }: ReviewProps): ReactElement {
  const { t } = useTranslation();
  const approve = useApproveSubmission();
  const [isRejecting, setIsRejecting] = useState(false);

  function approveSubmission(): void {
    approve
      .mutateAsync({ path: { id: submission.id }, body: { revision: submission.revision } })
      .then(() => showToast(t("submissions.approved")), showErrorToast);
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        label={t("submissions.reject")}
        onPress={() => setIsRejecting(true)}
        className="flex-1"
      />
      <Button
        icon="check"
        label={t("submissions.approve")}
        isLoading={approve.isPending}
        onPress={approveSubmission}
        className="flex-1"
      />
      {isRejecting && <RejectSheet submission={submission} onClose={() => setIsRejecting(false)} />}
    </>
  );
}
