import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { SignatureInput } from "~/components/media/signature-input";
import { BoundField } from "~/components/ui/bound-field";
import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { showToast } from "~/components/ui/toast";
import type { SubmissionSummary } from "~/lib/api/generated";
import type { LocalFile } from "~/lib/device/types";
import { getFirstName } from "~/lib/format/text";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { optionalTextSchema } from "~/lib/input-schemas";
import { useCurrentUser } from "~/providers/account";
import { useDeviceServices } from "~/providers/device";
import { useRejectSubmission, useSignOffSubmission } from "~/services/submissions";
import { useSendWithFiles } from "~/services/uploads";

const rejectionSchema = z.object({ reason: optionalTextSchema.min(1, "reason_required") });
const signoffSchema = z.object({
  signatureMediaId: z.string().min(1, "signoff_signature_required"),
});

interface DecisionSheetProps {
  /** As it was when the sheet opened, so that the decision names the revision that was seen. */
  submission: SubmissionSummary;
  onDecided: () => void;
  onClose: () => void;
}

export function RejectSheet({ submission, onDecided, onClose }: DecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const reject = useRejectSubmission();
  const { id, revision, userName } = submission;
  const form = useSubmitForm({
    schema: rejectionSchema,
    defaultValues: { reason: "" },
    async onSubmit({ reason }) {
      await reject.mutateAsync({ path: { id }, body: { revision, reason } });
      showToast(t("submissions.rejected"));
      onDecided();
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

/** Returns a function that registers a file for deletion when the component unmounts. */
function useTemporaryFiles(): (file: LocalFile) => void {
  const { fileStore } = useDeviceServices();
  const filesRef = useRef<LocalFile[]>([]);
  useEffect(() => {
    const files = filesRef.current;
    return () => void Promise.allSettled(files.map((file) => fileStore.deleteFile(file)));
  }, [fileStore]);
  return (file) => void filesRef.current.push(file);
}

export function SignoffSheet({ submission, onDecided, onClose }: DecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { name } = useCurrentUser();
  const signOff = useSignOffSubmission();
  const sendWithFiles = useSendWithFiles();
  const addTemporaryFile = useTemporaryFiles();
  const { id, revision } = submission;
  const form = useSubmitForm({
    schema: signoffSchema,
    defaultValues: { signatureMediaId: "" },
    async onSubmit({ signatureMediaId }) {
      await sendWithFiles([{ id: signatureMediaId, kind: "signature" }], () =>
        signOff.mutateAsync({ path: { id }, body: { revision, signatureMediaId } }),
      );
      showToast(t("submissions.signedOff"));
      onDecided();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t("submissions.signoffTitle")}
      description={t("submissions.signoffMessage", { name })}
      confirmLabel={t("submissions.signOff")}
      onClose={onClose}
    >
      <BoundField
        control={form.control}
        name="signatureMediaId"
        render={(field) => (
          <SignatureInput
            label={t("submissions.signature")}
            error={field.error}
            id={field.value || null}
            onChange={(signatureId) => field.onChange(signatureId ?? "")}
            onAddFile={addTemporaryFile}
          />
        )}
      />
    </FormSheet>
  );
}
