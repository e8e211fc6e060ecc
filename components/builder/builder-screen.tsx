import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { SitesField } from "~/components/sites/sites-field";
import { Button } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { OptionSheet } from "~/components/ui/option-sheet";
import { QueryState } from "~/components/ui/query-state";
import { Section } from "~/components/ui/section";
import { showErrorToast, showToast } from "~/components/ui/toast";
import { parseFailure } from "~/lib/api/errors";
import type { FormDetail, FormField, FormInput } from "~/lib/api/generated";
import { describeFieldCode } from "~/lib/format/errors";
import { joinDetails } from "~/lib/format/text";
import { useFormDraftQuery, usePublishForm, useUpdateForm } from "~/services/form-builder";

import { FieldSheet } from "./field-sheet";
import { BUILDER_FIELD_TYPES, createField, FIELD_ICONS } from "./field-types";

function FormEditor({
  form,
  problems,
}: {
  form: FormDetail;
  problems: Record<string, string>;
}): ReactElement {
  const { t } = useTranslation();
  const updateForm = useUpdateForm();
  const [isChoosingType, setIsChoosingType] = useState(false);
  const [openField, setOpenField] = useState<FormField | null>(null);
  const openIndex = form.fields.findIndex((field) => field.key === openField?.key);

  async function saveChanges(changes: Partial<FormInput>): Promise<void> {
    await updateForm.mutateAsync({ path: { id: form.id }, body: { ...form, ...changes } });
  }

  function saveField(field: FormField): Promise<void> {
    const fields = openIndex < 0 ? [...form.fields, field] : form.fields.with(openIndex, field);
    return saveChanges({ fields });
  }

  function removeOpenField(): void {
    saveChanges({ fields: form.fields.filter((_, index) => index !== openIndex) }).catch(
      showErrorToast,
    );
    setOpenField(null);
  }

  return (
    <>
      <SitesField
        placeholder={t("sites.all")}
        values={form.siteIds ?? []}
        onChange={(siteIds) => saveChanges({ siteIds }).catch(showErrorToast)}
      />
      <Section title={t("builder.fields")}>
        {form.fields.length > 0 && (
          <RowGroup>
            {form.fields.map((field) => {
              const problem = problems[field.key];
              const summary = joinDetails(
                t(`fieldTypes.${field.type}`),
                field.required && t("builder.required"),
              );
              return (
                <ListRow
                  key={field.key}
                  title={field.label}
                  subtitle={problem ? describeFieldCode(problem) : summary}
                  leading={
                    <IconTile
                      icon={FIELD_ICONS[field.type]}
                      tone={problem ? "danger" : "primary"}
                    />
                  }
                  onPress={() => setOpenField(field)}
                />
              );
            })}
          </RowGroup>
        )}
        <Button
          variant="outline"
          icon="plus"
          label={t("builder.addField")}
          onPress={() => setIsChoosingType(true)}
        />
      </Section>
      {isChoosingType && (
        <OptionSheet
          title={t("builder.addField")}
          options={BUILDER_FIELD_TYPES.map((type) => ({
            value: type,
            label: t(`fieldTypes.${type}`),
          }))}
          selectedValues={[]}
          onSelect={(type) => setOpenField(createField(type))}
          onClose={() => setIsChoosingType(false)}
        />
      )}
      {openField && (
        <FieldSheet
          field={openField}
          onSave={saveField}
          onRemove={openIndex < 0 ? undefined : removeOpenField}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}

export function BuilderScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFormDraftQuery(id);
  const publishForm = usePublishForm();

  function publishDraft(): void {
    publishForm
      .mutateAsync({ path: { id } })
      .then(({ version }) => showToast(t("builder.published", { version })), showErrorToast);
  }

  const footer = query.data?.hasUnpublishedChanges && (
    <Button
      label={t("builder.publish", { version: query.data.version + 1 })}
      isLoading={publishForm.isPending}
      onPress={publishDraft}
      className="flex-1"
    />
  );
  return (
    <Screen title={query.data?.title ?? t("modules.builder")} footer={footer}>
      <QueryState query={query}>
        {(form) => <FormEditor form={form} problems={parseFailure(publishForm.error).fields} />}
      </QueryState>
    </Screen>
  );
}
