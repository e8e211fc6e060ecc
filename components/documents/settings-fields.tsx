import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { SitesField } from "~/components/sites/sites-field";
import { BoundField } from "~/components/ui/bound-field";
import { Chip, ChipRow } from "~/components/ui/chip";
import { FormTextField } from "~/components/ui/form-text-field";
import { MultiSelectField } from "~/components/ui/select-field";
import { SwitchField } from "~/components/ui/toggles";
import { matchesSearch } from "~/lib/format/text";
import { lineSchema, optionalLineSchema } from "~/lib/input-schemas";
import { useCompaniesQuery } from "~/services/companies";
import { useDocumentsQuery } from "~/services/documents";

import { formatFolderPath, listAncestors } from "./folders";

const MAX_SUGGESTION_COUNT = 8;

export const settingsSchema = z.object({
  title: lineSchema,
  folder: optionalLineSchema,
  audienceSiteIds: z.array(z.string()),
  audienceCompanyIds: z.array(z.string()),
  requiresAck: z.boolean(),
});

type SettingsValues = z.input<typeof settingsSchema>;

function FolderField(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<SettingsValues>();
  const folder = useWatch({ control, name: "folder" });
  const folders = (useDocumentsQuery().data ?? []).flatMap((item) => listAncestors(item.folder));
  const suggestions = [...new Set(folders.map(({ path }) => path))]
    .filter((path) => path !== folder && matchesSearch(path, folder))
    .sort()
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <View className="gap-2">
      <FormTextField
        control={control}
        name="folder"
        label={t("documents.folder")}
        helpText={t("documents.folderHint")}
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((path) => (
            <Chip
              key={path}
              label={formatFolderPath(path)}
              onPress={() => setValue("folder", path, { shouldDirty: true })}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

export function SettingsFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<SettingsValues>();
  const companies = useCompaniesQuery().data ?? [];
  return (
    <>
      <FormTextField control={control} name="title" label={t("documents.title")} />
      <FolderField />
      <BoundField
        control={control}
        name="audienceSiteIds"
        render={(field) => (
          <SitesField
            label={t("documents.sites")}
            placeholder={t("documents.allSites")}
            error={field.error}
            values={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <BoundField
        control={control}
        name="audienceCompanyIds"
        render={(field) => (
          <MultiSelectField
            label={t("documents.companies")}
            placeholder={t("documents.noCompanies")}
            options={companies
              .filter(({ id, active }) => active || field.value.includes(id))
              .map(({ id, name }) => ({ value: id, label: name }))}
            error={field.error}
            values={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <BoundField
        control={control}
        name="requiresAck"
        render={(field) => (
          <SwitchField
            label={t("documents.requiresAck")}
            helpText={t("documents.requiresAckHint")}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
