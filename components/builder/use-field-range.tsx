import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "~/components/ui/chip";

import { useBuilderView, useFormDraft } from "./builder-session";

const RANGE_LENGTH = 100;

/**
 * A sortable list cannot be virtualised, so a long form is listed one range at a time. The range
 * follows the selected field. Render `rangeChips`.
 */
export function useFieldRange(): {
  range: { start: number; end: number };
  rangeChips: ReactElement | null;
} {
  const { t } = useTranslation();
  const selectedKey = useBuilderView((view) => view.selectedKey);
  const fieldCount = useFormDraft((state) => state.definition.fields.length);
  const selectedIndex = useFormDraft((state) =>
    state.definition.fields.findIndex(({ key }) => key === selectedKey),
  );
  const [anchor, setAnchor] = useState({ index: 0, selectedIndex: -1 });
  if (anchor.selectedIndex !== selectedIndex) {
    setAnchor({ index: selectedIndex < 0 ? anchor.index : selectedIndex, selectedIndex });
  }
  const starts = Array.from(
    { length: Math.ceil(fieldCount / RANGE_LENGTH) },
    (_, index) => index * RANGE_LENGTH,
  );
  const start = starts.filter((candidate) => candidate <= anchor.index).at(-1) ?? 0;
  const chips = starts.map((index) => (
    <Chip
      key={index}
      label={t("builder.fieldRange", {
        first: index + 1,
        last: Math.min(index + RANGE_LENGTH, fieldCount),
      })}
      isSelected={index === start}
      onPress={() => setAnchor({ index, selectedIndex })}
    />
  ));
  return {
    range: { start, end: start + RANGE_LENGTH },
    rangeChips: chips.length > 1 ? <ChipRow>{chips}</ChipRow> : null,
  };
}
