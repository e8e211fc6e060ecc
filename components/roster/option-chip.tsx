import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "~/components/ui/chip";
import type { Option } from "~/components/ui/option";
import { OptionSheet } from "~/components/ui/option-sheet";
import { useSitesQuery } from "~/services/sites";

interface FilterProps {
  /** Undefined means no filter. */
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

export function OptionChip({
  title,
  allLabel,
  options,
  value,
  onChange,
}: FilterProps & { title: string; allLabel: string; options: Option[] }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (options.length < 2 && !value) return null;
  return (
    <>
      <Chip
        label={options.find((option) => option.value === value)?.label ?? allLabel}
        icon="chevron-down"
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[{ value: "", label: allLabel }, ...options]}
          selectedValues={[value ?? ""]}
          onSelect={(selected) => onChange(selected || undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function SiteChip(props: FilterProps): ReactElement {
  const { t } = useTranslation();
  const options = useSitesQuery().data?.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  return (
    <OptionChip title={t("sites.site")} allLabel={t("sites.all")} options={options} {...props} />
  );
}
