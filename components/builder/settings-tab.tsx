import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SitesField } from "~/components/sites/sites-field";
import { Card } from "~/components/ui/card";
import { Section } from "~/components/ui/section";
import { MultiSelectField, SelectField } from "~/components/ui/select-field";
import { SwitchField } from "~/components/ui/toggles";
import { describeFieldCode } from "~/lib/format/errors";
import { lineSchema } from "~/lib/input-schemas";
import { STAFF_ROLES } from "~/lib/roles";

import { AUDIENCE_ROLES } from "./audience-roles";
import { useBuilder, useBuilderView, useFormDraft } from "./builder-session";
import { FormActions } from "./form-actions";
import { TextSetting } from "./setting-inputs";
import { TriggerSettings } from "./trigger-settings";

const APPROVERS = ["nobody", "supervisor", "admin"] as const;

export function SettingsTab(): ReactElement {
  const { t } = useTranslation();
  const builder = useBuilder();
  const definition = useFormDraft((state) => state.definition);
  const problems = useBuilderView((view) => view.problems);
  const getError = (name: string): string | undefined => {
    const code = problems[`settings.${name}`];
    return code && describeFieldCode(code);
  };
  return (
    <>
      <Card className="gap-4">
        <TextSetting
          label={t("builder.title")}
          schema={lineSchema}
          value={definition.title}
          onChange={(title) => builder.updateSettings({ title })}
        />
        <SitesField
          placeholder={t("sites.all")}
          values={definition.siteIds ?? []}
          onChange={(siteIds) => builder.updateSettings({ siteIds })}
        />
        <MultiSelectField
          label={t("builder.settings.audience")}
          helpText={t("builder.settings.audienceHint")}
          error={getError("audienceRoles")}
          options={AUDIENCE_ROLES.map((value) => ({ value, label: t(`builder.roles.${value}`) }))}
          values={(definition.audienceRoles ?? STAFF_ROLES).filter((role) => role !== "client")}
          onChange={(audienceRoles) => builder.updateSettings({ audienceRoles })}
        />
      </Card>
      <Section title={t("builder.settings.review")}>
        <Card>
          <SelectField
            label={t("builder.settings.approver")}
            helpText={t("builder.settings.approverHint")}
            options={APPROVERS.map((value) => ({
              value,
              label: t(`builder.settings.approvers.${value}`),
            }))}
            value={definition.approverRole ?? "nobody"}
            onChange={(value) =>
              builder.updateSettings({ approverRole: value === "nobody" ? null : value })
            }
          />
          <SwitchField
            label={t("builder.settings.clientSignoff")}
            helpText={t("builder.settings.clientSignoffHint")}
            error={getError("clientSignoff")}
            value={definition.clientSignoff ?? false}
            onChange={(clientSignoff) => builder.updateSettings({ clientSignoff })}
          />
          <SwitchField
            label={t("builder.settings.confidential")}
            helpText={t("builder.settings.confidentialHint")}
            value={definition.confidential ?? false}
            onChange={(confidential) => builder.updateSettings({ confidential })}
          />
        </Card>
      </Section>
      <TriggerSettings getError={(index) => getError(`triggers.${index}`)} />
      <FormActions />
    </>
  );
}
