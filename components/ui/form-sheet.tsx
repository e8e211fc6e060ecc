import { useState, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet, type ConfirmSheetProps } from "./confirm-sheet";
import { Notice } from "./notice";

interface FormSheetProps extends Omit<ConfirmSheetProps, "onConfirm" | "isLoading"> {
  form: {
    submit: () => Promise<unknown>;
    isSubmitting: boolean;
    submitError: string | undefined;
    formState: { isDirty: boolean };
  };
}

/** A sheet around a form from `useSubmitForm`. It asks before it discards typed input. */
export function FormSheet({
  form,
  onClose,
  children,
  ...sheet
}: PropsWithChildren<FormSheetProps>): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { isDirty } = form.formState;
  return (
    <ConfirmSheet
      {...sheet}
      isLoading={form.isSubmitting}
      onConfirm={form.submit}
      onClose={() => (isDirty ? setIsConfirmingDiscard(true) : onClose())}
    >
      {children}
      <Notice message={form.submitError} />
      {isConfirmingDiscard && (
        <ConfirmSheet
          isDestructive
          title={t("common.discardChanges")}
          confirmLabel={t("common.discard")}
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </ConfirmSheet>
  );
}
