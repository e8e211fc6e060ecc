import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { FormTextField } from "~/components/ui/form-text-field";
import { Notice } from "~/components/ui/notice";

import { NEW_PASSWORD_INPUT_PROPS } from "./new-password-props";
import type { CodeForm } from "./use-code-form";

/** The new password and the submit button of a `CodeForm`. */
export function PasswordSubmit({ form, label }: { form: CodeForm; label: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="password"
        label={t("account.newPassword")}
        helpText={t("account.passwordHint")}
        {...NEW_PASSWORD_INPUT_PROPS}
        onSubmitEditing={form.submit}
      />
      <Notice message={form.submitError} />
      <Button label={label} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
