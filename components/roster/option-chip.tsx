import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SelectChip, type SelectChipProps } from "~/components/ui/select-chip";
import { useSitesQuery } from "~/services/sites";

/** A filter that is left out while there is nothing to choose between. */
export function OptionChip(props: SelectChipProps): ReactElement | null {
  if (props.options.length < 2 && !props.value) return null;
  return <SelectChip {...props} placeholder={props.allLabel} />;
}

export function SiteChip(props: Pick<SelectChipProps, "value" | "onChange">): ReactElement {
  const { t } = useTranslation();
  const options = useSitesQuery().data?.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  return (
    <OptionChip title={t("sites.site")} allLabel={t("sites.all")} options={options} {...props} />
  );
}
