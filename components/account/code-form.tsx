import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ScanInviteButton } from "~/components/team/scan-invite-button";
import { Button } from "~/components/ui/button";
import { FormTextField } from "~/components/ui/form-text-field";
import { Notice } from "~/components/ui/notice";
import type { RedeemCodeInput } from "~/lib/api/generated";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { lineSchema, newPasswordSchema } from "~/lib/input-schemas";

import { NEW_PASSWORD_INPUT_PROPS } from "./new-password-props";

const schema = z.object({ code: lineSchema, password: newPasswordSchema });

interface CodeFormProps {
  codeLabel: string;
  submitLabel: string;
  canScanInvite?: boolean;
  onSubmit: (body: RedeemCodeInput) => Promise<void>;
}

/** Sets a password with an invite or reset code, which a link supplies as `?code=`. */
export function CodeForm({
  codeLabel,
  submitLabel,
  canScanInvite,
  onSubmit,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const { code = "" } = useLocalSearchParams<{ code?: string }>();
  const form = useSubmitForm({ schema, defaultValues: { code, password: "" }, onSubmit });
  return (
    <>
      {canScanInvite && !code && (
        <ScanInviteButton
          onScan={(value) => form.setValue("code", value, { shouldValidate: true })}
        />
      )}
      <FormTextField
        control={form.control}
        name="code"
        label={codeLabel}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t("account.newPassword")}
        helpText={t("account.passwordHint")}
        {...NEW_PASSWORD_INPUT_PROPS}
        onSubmitEditing={form.submit}
      />
      <Notice message={form.submitError} />
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
