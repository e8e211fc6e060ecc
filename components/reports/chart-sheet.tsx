import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import type { Option } from "~/components/ui/option";
import { SegmentedControl } from "~/components/ui/segmented-control";
import { SelectField } from "~/components/ui/select-field";
import { Sheet } from "~/components/ui/sheet";
import type { ChartSettings, ReportColumn, ReportSourceDetail } from "~/lib/api/generated";

import { isDateColumn } from "./labels";

const TYPES = ["bar", "line"] as const;
const MEASURES = ["count", "sum", "average"] as const;
const INTERVALS = ["day", "week", "month"] as const;

interface ChartSheetProps {
  source: ReportSourceDetail;
  value: ChartSettings | null | undefined;
  /** Null removes the chart. */
  onApply: (chart: ChartSettings | null) => void;
  onClose: () => void;
}

function buildOption(column: ReportColumn): Option {
  return { value: column.key, label: column.name };
}

export function ChartSheet({ source, value, onApply, onClose }: ChartSheetProps): ReactElement {
  const { t } = useTranslation();
  const numbers = source.columns.filter(({ type }) => type === "number");
  const groups = source.columns.filter(({ isGroupable }) => isGroupable);
  const [chart, setChart] = useState<Required<ChartSettings>>({
    type: "bar",
    measure: "count",
    groupBy: source.dateColumn ?? groups[0]?.key ?? "",
    interval: "day",
    ...value,
    column: value?.column ?? numbers[0]?.key ?? null,
  });
  const updateChart = (change: Partial<ChartSettings>): void => setChart({ ...chart, ...change });
  const isCount = chart.measure === "count";
  return (
    <Sheet
      title={t("reports.chart.title")}
      description={t("reports.chart.hint")}
      onClose={onClose}
      footer={
        <>
          <Button
            variant={value ? "dangerOutline" : "outline"}
            label={t(value ? "reports.chart.remove" : "common.cancel")}
            onPress={() => onApply(null)}
            className="flex-1"
          />
          <Button
            label={t("reports.apply")}
            onPress={() => onApply({ ...chart, column: isCount ? null : chart.column })}
            className="flex-1"
          />
        </>
      }
    >
      <SegmentedControl
        options={TYPES.map((type) => ({ value: type, label: t(`reports.chart.types.${type}`) }))}
        value={chart.type}
        onChange={(type) => updateChart({ type })}
      />
      {numbers.length > 0 && (
        <SelectField
          label={t("reports.chart.measure")}
          options={MEASURES.map((item) => ({
            value: item,
            label: t(`reports.chart.measures.${item}`),
          }))}
          value={chart.measure}
          onChange={(measure) => updateChart({ measure })}
        />
      )}
      {!isCount && (
        <SelectField
          label={t("reports.chart.column")}
          options={numbers.map(buildOption)}
          value={chart.column}
          onChange={(column) => updateChart({ column })}
        />
      )}
      <SelectField
        label={t("reports.chart.groupBy")}
        options={groups.map(buildOption)}
        value={chart.groupBy}
        onChange={(groupBy) => updateChart({ groupBy })}
      />
      {groups.some((column) => column.key === chart.groupBy && isDateColumn(column)) && (
        <SegmentedControl
          options={INTERVALS.map((item) => ({
            value: item,
            label: t(`reports.chart.intervals.${item}`),
          }))}
          value={chart.interval}
          onChange={(interval) => updateChart({ interval })}
        />
      )}
    </Sheet>
  );
}
