import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { showToast } from "~/components/ui/toast";
import { SwitchField } from "~/components/ui/toggles";
import type { SiteOutput } from "~/lib/api/generated";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { lineSchema } from "~/lib/input-schemas";
import { useCreateSite, useUpdateSite } from "~/services/sites";

const schema = z.object({ name: lineSchema, active: z.boolean() });

/** Adds a site, or edits `site`. */
export function SiteSheet({
  site,
  onClose,
}: {
  site?: SiteOutput;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const createSite = useCreateSite();
  const updateSite = useUpdateSite();
  const form = useSubmitForm({
    schema,
    defaultValues: { name: site?.name ?? "", active: site?.active ?? true },
    async onSubmit(body) {
      if (site) await updateSite.mutateAsync({ path: { id: site.id }, body: { ...site, ...body } });
      else await createSite.mutateAsync({ body });
      showToast(t("sites.saved"));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(site ? "sites.edit" : "sites.add")}
      confirmLabel={t("common.save")}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("sites.name")}
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      {site && (
        <Controller
          control={form.control}
          name="active"
          render={({ field: { value, onChange } }) => (
            <SwitchField
              label={t("sites.active")}
              helpText={t("sites.activeHint")}
              value={value}
              onChange={onChange}
            />
          )}
        />
      )}
    </FormSheet>
  );
}
