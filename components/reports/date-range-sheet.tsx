import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "~/components/ui/chip";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { DateField } from "~/components/ui/date-field";

import type { DateRange } from "./labels";
import { DATE_PRESETS } from "./query-param";

export const ALL_TIME: DateRange = { dateFrom: null, dateTo: null, datePreset: null };

interface DateRangeSheetProps {
  columnName: string;
  value: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({
  columnName,
  value,
  onApply,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [dateFrom, setDateFrom] = useState(value.dateFrom ?? null);
  const [dateTo, setDateTo] = useState(value.dateTo ?? null);
  const isCustom = Boolean(dateFrom || dateTo);
  const isReversed = Boolean(dateFrom && dateTo && dateFrom > dateTo);
  const datePreset = isCustom ? null : (value.datePreset ?? null);
  return (
    <ConfirmSheet
      title={t("reports.dates.title")}
      description={t("reports.dates.hint", { column: columnName })}
      confirmLabel={t("reports.apply")}
      onConfirm={() => !isReversed && onApply({ dateFrom, dateTo, datePreset })}
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-x-2">
        {[...DATE_PRESETS, null].map((preset) => (
          <Chip
            key={preset}
            label={t(`reports.presets.${preset ?? "all"}`)}
            isSelected={!isCustom && preset === datePreset}
            onPress={() => onApply({ ...ALL_TIME, datePreset: preset })}
          />
        ))}
      </View>
      <DateField label={t("reports.dates.from")} value={dateFrom} onChange={setDateFrom} />
      <DateField
        label={t("reports.dates.to")}
        value={dateTo}
        onChange={setDateTo}
        error={isReversed ? t("errors.range_reversed") : undefined}
      />
    </ConfirmSheet>
  );
}
