import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { BoundField } from "~/components/ui/bound-field";
import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { showToast } from "~/components/ui/toast";
import type { ActionSummary } from "~/lib/api/generated";
import { useIsOnline } from "~/lib/hooks/use-is-online";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { textSchema } from "~/lib/input-schemas";
import { useCloseAction } from "~/services/actions";

import { PhotosField } from "./photos-field";

const schema = z.object({ note: textSchema, photoIds: z.array(z.string()) });

export function CloseSheet({
  action,
  onClose,
}: {
  action: ActionSummary;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const closeAction = useCloseAction();
  const isOnline = useIsOnline();
  const form = useSubmitForm({
    schema,
    defaultValues: { note: "", photoIds: [] },
    async onSubmit(closure) {
      await closeAction(action, closure);
      // Offline, the action's screen has a notice that stays until the closure is sent.
      if (isOnline) showToast(t("actions.closed"));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t("actions.close")}
      description={t("actions.closeHint")}
      confirmLabel={t("actions.close")}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="note"
        label={t("actions.closingNote")}
        multiline
      />
      <BoundField
        control={form.control}
        name="photoIds"
        render={(field) => <PhotosField ids={field.value} onChange={field.onChange} />}
      />
    </FormSheet>
  );
}
