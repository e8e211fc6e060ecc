import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { BoundField } from "~/components/ui/bound-field";
import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { SelectField } from "~/components/ui/select-field";
import { showToast } from "~/components/ui/toast";
import { SwitchField } from "~/components/ui/toggles";
import type { SiteOutput } from "~/lib/api/generated";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { lineSchema } from "~/lib/input-schemas";
import { useCompaniesQuery } from "~/services/companies";
import { useCreateSite, useUpdateSite } from "~/services/sites";

import { coordinatesSchema, formatSiteCoordinates } from "./coordinates";
import { LocateButton } from "./locate-button";

const schema = z.object({
  name: lineSchema,
  coordinates: coordinatesSchema,
  clientId: z.string().transform((id) => id || null),
  active: z.boolean(),
});

/** Adds a site, or edits `site`. */
export function SiteSheet({
  site,
  initialName = "",
  onClose,
}: {
  site?: SiteOutput;
  initialName?: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const createSite = useCreateSite();
  const updateSite = useUpdateSite();
  const clients = (useCompaniesQuery().data ?? [])
    .filter(({ id, kind, active }) => kind === "client" && (active || id === site?.clientId))
    .map(({ id, name }) => ({ value: id, label: name }));
  const form = useSubmitForm({
    schema,
    defaultValues: {
      name: site?.name ?? initialName,
      coordinates: site ? formatSiteCoordinates(site) : "",
      clientId: site?.clientId ?? "",
      active: site?.active ?? true,
    },
    async onSubmit({ coordinates, ...values }) {
      const body = { ...values, ...coordinates };
      if (site) await updateSite.mutateAsync({ path: { id: site.id }, body });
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
        isRequired
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      <FormTextField
        control={form.control}
        name="coordinates"
        label={t("sites.coordinates")}
        helpText={t("sites.coordinatesHint")}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <LocateButton
        onLocate={(text) =>
          form.setValue("coordinates", text, { shouldDirty: true, shouldValidate: true })
        }
      />
      {clients.length > 0 && (
        <BoundField
          control={form.control}
          name="clientId"
          render={(field) => (
            <SelectField
              label={t("roles.client")}
              helpText={t("sites.clientHint")}
              options={[{ value: "", label: t("sites.noClient") }, ...clients]}
              {...field}
            />
          )}
        />
      )}
      {site && (
        <BoundField
          control={form.control}
          name="active"
          render={(field) => (
            <SwitchField label={t("sites.active")} helpText={t("sites.activeHint")} {...field} />
          )}
        />
      )}
    </FormSheet>
  );
}
