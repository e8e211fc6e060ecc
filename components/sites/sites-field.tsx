import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { FieldProps } from "~/components/ui/field-frame";
import type { Option } from "~/components/ui/option";
import { MultiSelectField, SelectField } from "~/components/ui/select-field";
import { useSitesQuery } from "~/services/sites";

/** Active sites, and any inactive ones that are already selected. */
function useSiteOptions(selectedIds: (string | null)[]): Option[] {
  return (useSitesQuery().data ?? [])
    .filter((site) => site.active || selectedIds.includes(site.id))
    .map((site) => ({ value: site.id, label: site.name }));
}

interface SitesFieldProps extends Partial<FieldProps> {
  values: string[];
  onChange: (siteIds: string[]) => void;
  placeholder?: string;
}

export function SitesField(props: SitesFieldProps): ReactElement {
  const { t } = useTranslation();
  const options = useSiteOptions(props.values);
  return <MultiSelectField label={t("modules.sites")} options={options} {...props} />;
}

interface SiteFieldProps extends Partial<FieldProps> {
  value: string | null;
  onChange: (siteId: string) => void;
}

export function SiteField(props: SiteFieldProps): ReactElement {
  const { t } = useTranslation();
  return <SelectField label={t("sites.site")} options={useSiteOptions([props.value])} {...props} />;
}
