import { useState, type ReactElement } from "react";

import { Chip } from "./chip";
import type { Option } from "./option";
import { OptionSheet } from "./option-sheet";

export interface SelectChipProps {
  title: string;
  allLabel: string;
  options: Option[];
  /** The chip's text without a filter; `title` by default. */
  placeholder?: string;
  /** Undefined means no filter. */
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

export function SelectChip({
  title,
  allLabel,
  placeholder = title,
  options,
  value,
  onChange,
}: SelectChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon="chevron-down"
        label={options.find((option) => option.value === value)?.label ?? placeholder}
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
