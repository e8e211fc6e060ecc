import { setStringAsync } from "expo-clipboard";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { BoundField } from "~/components/ui/bound-field";
import { Button } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { DetailRow } from "~/components/ui/detail-row";
import { FieldFrame } from "~/components/ui/field-frame";
import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { Notice } from "~/components/ui/notice";
import { toggleValue } from "~/components/ui/option";
import { Sheet } from "~/components/ui/sheet";
import { CheckboxField } from "~/components/ui/toggles";
import type { ApiKeyScope } from "~/lib/api/generated";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { lineSchema } from "~/lib/input-schemas";
import { useCreateApiKey } from "~/services/api-keys";

const SCOPES = ["sendDeviceEvents", "readReports"] as const satisfies ApiKeyScope[];
const schema = z.object({
  name: lineSchema,
  scopes: z.array(z.enum(SCOPES)).min(1, "scope_required"),
});

function SecretSheet({ secret, onClose }: { secret: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState(false);
  const footer = (
    <>
      <Button variant="outline" label={t("common.done")} onPress={onClose} className="flex-1" />
      <Button
        icon={isCopied ? "check" : "content-copy"}
        label={t(isCopied ? "integrations.copied" : "integrations.copyKey")}
        onPress={() => setStringAsync(secret).then(setIsCopied)}
        className="flex-1"
      />
    </>
  );
  return (
    <Sheet title={t("integrations.secretTitle")} footer={footer} onClose={onClose}>
      <Notice tone="warning" message={t("integrations.secretWarning")} />
      <RowGroup variant="muted">
        <DetailRow label={t("integrations.key")}>{secret}</DetailRow>
      </RowGroup>
    </Sheet>
  );
}

/** Creates a key, then shows its secret for the only time. */
export function NewKeySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const createKey = useCreateApiKey();
  const form = useSubmitForm({
    schema,
    defaultValues: { name: "", scopes: ["sendDeviceEvents"] },
    onSubmit: (body) => createKey.mutateAsync({ body }),
  });
  if (createKey.data) return <SecretSheet secret={createKey.data.secret} onClose={onClose} />;
  return (
    <FormSheet
      form={form}
      title={t("integrations.createKey")}
      confirmLabel={t("integrations.create")}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("common.name")}
        isRequired
        helpText={t("integrations.nameHint")}
      />
      <BoundField
        control={form.control}
        name="scopes"
        render={({ value, onChange, error }) => (
          <FieldFrame label={t("integrations.access")} error={error}>
            {SCOPES.map((scope) => (
              <CheckboxField
                key={scope}
                label={t(`integrations.scopes.${scope}`)}
                helpText={t(`integrations.scopeHints.${scope}`)}
                value={value.includes(scope)}
                onChange={() => onChange(toggleValue(value, scope))}
              />
            ))}
          </FieldFrame>
        )}
      />
    </FormSheet>
  );
}
