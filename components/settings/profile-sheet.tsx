import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { lineSchema } from "~/lib/input-schemas";
import { useCurrentUser } from "~/providers/account";
import { useUpdateProfile } from "~/services/administration";

const schema = z.object({ name: lineSchema });

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const form = useSubmitForm({
    schema,
    defaultValues: { name: useCurrentUser().name },
    onSubmit: (body) => updateProfile.mutateAsync({ body }).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t("settings.profile")}
      confirmLabel={t("common.save")}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("account.yourName")}
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
