import { useState, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import type { FieldProps } from "~/components/ui/field-frame";
import type { Option } from "~/components/ui/option";
import { MultiSelectField, SelectField } from "~/components/ui/select-field";
import { useHasRole } from "~/providers/account";
import { useSitesQuery } from "~/services/sites";

import { SiteSheet } from "./site-sheet";

/** Active sites, and any inactive ones that are already selected. */
function useSiteOptions(selectedIds: (string | null)[]): Option[] {
  return (useSitesQuery().data ?? [])
    .filter((site) => site.active || selectedIds.includes(site.id))
    .map((site) => ({ value: site.id, label: site.name }));
}

/** Lets an admin add the first site without leaving the form that asks for one. */
function FirstSiteFrame({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole(["admin"]);
  const hasNoSite = useSitesQuery().data?.every((site) => !site.active);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <View>
      {children}
      {isAdmin && hasNoSite && (
        <Button
          variant="link"
          size="compact"
          icon="plus"
          label={t("sites.add")}
          onPress={() => setIsAdding(true)}
          className="self-start"
        />
      )}
      {isAdding && <SiteSheet onClose={() => setIsAdding(false)} />}
    </View>
  );
}

interface SitesFieldProps extends Partial<FieldProps> {
  values: string[];
  onChange: (siteIds: string[]) => void;
  placeholder?: string;
}

export function SitesField(props: SitesFieldProps): ReactElement {
  const { t } = useTranslation();
  const options = useSiteOptions(props.values);
  return (
    <FirstSiteFrame>
      <MultiSelectField label={t("modules.sites")} options={options} {...props} />
    </FirstSiteFrame>
  );
}

interface SiteFieldProps extends Partial<FieldProps> {
  value: string | null;
  onChange: (siteId: string) => void;
}

export function SiteField(props: SiteFieldProps): ReactElement {
  const { t } = useTranslation();
  const options = useSiteOptions([props.value]);
  return (
    <FirstSiteFrame>
      <SelectField label={t("sites.site")} options={options} {...props} />
    </FirstSiteFrame>
  );
}
