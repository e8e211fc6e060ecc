import { setStringAsync } from "expo-clipboard";
import { useState, type ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { SitesField } from "~/components/sites/sites-field";
import { Button } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { DetailRow } from "~/components/ui/detail-row";
import { FormSheet } from "~/components/ui/form-sheet";
import { EMAIL_INPUT_PROPS, FormTextField } from "~/components/ui/form-text-field";
import { SelectField } from "~/components/ui/select-field";
import { Sheet } from "~/components/ui/sheet";
import type { IssuedInvite } from "~/lib/api/generated";
import { describeFieldCode } from "~/lib/format/errors";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { emailSchema, lineSchema } from "~/lib/input-schemas";
import { useCreateInvite } from "~/services/users";

const ROLES = ["employee", "supervisor", "admin"] as const;

const schema = z
  .object({
    name: lineSchema,
    email: emailSchema,
    role: z.enum(ROLES),
    siteIds: z.array(z.string()),
  })
  .refine(({ role, siteIds }) => role === "admin" || siteIds.length > 0, {
    path: ["siteIds"],
    message: "site_required",
  });

function IssuedInviteSheet({
  invite,
  onClose,
}: {
  invite: IssuedInvite;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState(false);
  const footer = (
    <>
      <Button
        variant="outline"
        icon={isCopied ? "check" : "content-copy"}
        label={t(isCopied ? "team.copied" : "team.copyLink")}
        onPress={() => setStringAsync(invite.link).then(setIsCopied)}
        className="flex-1"
      />
      <Button label={t("common.done")} onPress={onClose} className="flex-1" />
    </>
  );
  return (
    <Sheet
      title={t("team.invited", { name: invite.name })}
      description={t("team.invitedMessage", { email: invite.email })}
      footer={footer}
      onClose={onClose}
    >
      <RowGroup>
        <DetailRow label={t("account.joinCode")}>{invite.code}</DetailRow>
        <DetailRow label={t("team.link")}>{invite.link}</DetailRow>
      </RowGroup>
    </Sheet>
  );
}

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const createInvite = useCreateInvite();
  const form = useSubmitForm({
    schema,
    defaultValues: { name: "", email: "", role: "employee", siteIds: [] },
    onSubmit: (body) => createInvite.mutateAsync({ body }),
  });
  if (createInvite.data) return <IssuedInviteSheet invite={createInvite.data} onClose={onClose} />;
  return (
    <FormSheet form={form} title={t("team.invite")} confirmLabel={t("team.send")} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label={t("common.name")}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t("account.email")}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
      <Controller
        control={form.control}
        name="role"
        render={({ field: { value, onChange } }) => (
          <SelectField
            label={t("team.role")}
            options={ROLES.map((role) => ({
              value: role,
              label: t(`roles.${role}`),
              description: t(`team.roleHints.${role}`),
            }))}
            value={value}
            onChange={onChange}
          />
        )}
      />
      {form.watch("role") !== "admin" && (
        <Controller
          control={form.control}
          name="siteIds"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <SitesField
              values={value}
              onChange={onChange}
              error={error?.message && describeFieldCode(error.message)}
            />
          )}
        />
      )}
    </FormSheet>
  );
}
