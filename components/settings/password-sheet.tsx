import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { currentPasswordSchema } from "~/components/account/account-schemas";
import { NEW_PASSWORD_INPUT_PROPS } from "~/components/account/new-password-props";
import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { showToast } from "~/components/ui/toast";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { newPasswordSchema } from "~/lib/input-schemas";
import { useChangePassword } from "~/services/administration";

const schema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const changePassword = useChangePassword();
  const form = useSubmitForm({
    schema,
    defaultValues: { currentPassword: "", newPassword: "" },
    async onSubmit(body) {
      await changePassword.mutateAsync({ body });
      showToast(t("settings.passwordChanged"));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t("settings.changePassword")}
      description={t("account.resetSubtitle")}
      confirmLabel={t("common.save")}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="currentPassword"
        label={t("settings.currentPassword")}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label={t("settings.newPassword")}
        helpText={t("account.passwordHint")}
        {...NEW_PASSWORD_INPUT_PROPS}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
