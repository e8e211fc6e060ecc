import { useState, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet, type ConfirmSheetProps } from "./confirm-sheet";

interface FormSheetProps extends Omit<
  ConfirmSheetProps,
  "onConfirm" | "isLoading" | "error" | "submitCount"
> {
  form: {
    submit: () => Promise<unknown>;
    isSubmitting: boolean;
    submitError: string | undefined;
    formState: { isDirty: boolean; submitCount: number };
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
  const { isDirty, submitCount } = form.formState;
  return (
    <ConfirmSheet
      {...sheet}
      isLoading={form.isSubmitting}
      error={form.submitError}
      submitCount={submitCount}
      onConfirm={form.submit}
      onClose={() => (isDirty ? setIsConfirmingDiscard(true) : onClose())}
    >
      {children}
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
