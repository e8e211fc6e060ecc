import { useState, type ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { showToast } from "~/components/ui/toast";
import type { UserOutput } from "~/lib/api/generated";
import { describeError } from "~/lib/format/errors";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { useUpdateUser } from "~/services/users";

import { AccessFields, accessSchema } from "./access-fields";

interface MemberSheetProps {
  user: UserOutput;
  onClose: () => void;
}

function ActivationButton({ user, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const change = user.active ? "deactivate" : "reactivate";
  const request = { path: { id: user.id }, body: { ...user, active: !user.active } };
  return (
    <>
      <Button
        variant={user.active ? "dangerOutline" : "outline"}
        size="compact"
        label={t(`team.${change}.label`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive={user.active}
          title={t(`team.${change}.title`, { name: user.name })}
          description={t(`team.${change}.message`)}
          confirmLabel={t(`team.${change}.label`)}
          isLoading={updateUser.isPending}
          onConfirm={() => updateUser.mutate(request, { onSuccess: onClose })}
          onClose={() => setIsConfirming(false)}
          error={updateUser.error ? describeError(updateUser.error) : undefined}
        />
      )}
    </>
  );
}

export function MemberSheet({ user, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  const form = useSubmitForm({
    schema: accessSchema,
    defaultValues: user,
    async onSubmit(values) {
      await updateUser.mutateAsync({ path: { id: user.id }, body: { ...user, ...values } });
      showToast(t("roster.saved", { name: values.name }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={user.name}
      description={user.email}
      confirmLabel={t("common.save")}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("common.name")}
        isRequired
        autoCapitalize="words"
      />
      <FormProvider {...form}>
        <AccessFields />
      </FormProvider>
      <ActivationButton user={user} onClose={onClose} />
    </FormSheet>
  );
}
