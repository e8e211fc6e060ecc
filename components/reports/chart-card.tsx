import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { Sheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import type { ChartData, ChartPoint, ChartSettings, ReportColumn } from "~/lib/api/generated";
import { formatDate, formatWithPattern } from "~/lib/format/dates";
import { formatNumber } from "~/lib/format/numbers";
import { i18n } from "~/lib/i18n";

import { ChartPlot, type PlotPoint } from "./chart-plot";
import { formatValue, isDateColumn } from "./labels";

interface ChartCardProps {
  title: string;
  settings: Pick<ChartSettings, "type" | "measure">;
  data: ChartData;
  /** The column that the points are grouped by, unless they are periods. */
  group?: ReportColumn;
  /** The column that is summed or averaged, which gives the values their unit. */
  measured?: ReportColumn;
}

function formatMeasure(value: number | null, measured: ReportColumn | undefined): string {
  if (value === null) return i18n.t("reports.blank");
  const rounded = Number(value.toFixed(2));
  return measured ? formatValue(measured, rounded) : formatNumber(rounded);
}

function getGroupLabel({ key, name }: ChartPoint, group: ReportColumn | undefined): string {
  if (key === null) return i18n.t("reports.blank");
  if (name !== null || !group || isDateColumn(group)) return name ?? key;
  return formatValue(group, group.type === "boolean" ? key === "true" : key);
}

function buildPlotPoints({ points, interval }: ChartData, group?: ReportColumn): PlotPoint[] {
  return points.map((point) => {
    const { key, value } = point;
    if (!interval || key === null) {
      const label = getGroupLabel(point, group);
      return { label, axisLabel: label, value };
    }
    const axisLabel = formatWithPattern(key, interval === "month" ? "MMM yyyy" : "d MMM");
    const date = formatDate(key);
    const labels = { day: date, week: i18n.t("reports.chart.weekOf", { date }), month: axisLabel };
    return { label: labels[interval], axisLabel, value };
  });
}

function ValueRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row gap-3 border-b border-border py-3">
      <Text className="flex-1">{label}</Text>
      <Text variant="label">{value}</Text>
    </View>
  );
}

export function ChartCard({
  title,
  settings,
  data,
  group,
  measured,
}: ChartCardProps): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<{ data: ChartData; index: number } | null>(null);
  const [isListOpen, setIsListOpen] = useState(false);
  const points = buildPlotPoints(data, group);
  const selectedIndex = selection?.data === data ? selection.index : null;
  const selected = selectedIndex === null ? undefined : points[selectedIndex];
  const totalKey = settings.measure === "average" ? "overallAverage" : "total";
  return (
    <Card>
      <View>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <View className="flex-row items-center gap-3">
          <Text
            aria-live="polite"
            variant={selected ? "captionStrong" : "caption"}
            color={selected ? "warning" : "muted"}
            className="flex-1"
          >
            {selected
              ? t("reports.chart.point", {
                  ...selected,
                  value: formatMeasure(selected.value, measured),
                })
              : t(`reports.chart.${totalKey}`, { value: formatMeasure(data.total, measured) })}
          </Text>
          {points.length > 0 && (
            <Button
              variant="link"
              size="compact"
              label={t("reports.chart.showValues")}
              onPress={() => setIsListOpen(true)}
              className="-my-3.5"
            />
          )}
        </View>
      </View>
      {points.length > 0 ? (
        <ChartPlot
          type={settings.type ?? "bar"}
          points={points}
          isTimeSeries={data.interval !== null}
          selectedIndex={selectedIndex}
          onSelect={(index) => setSelection(index === null ? null : { data, index })}
        />
      ) : (
        <Text color="muted" className="py-8 text-center">
          {t("reports.chart.empty")}
        </Text>
      )}
      {isListOpen && (
        <Sheet title={title} isScrollable={false} onClose={() => setIsListOpen(false)}>
          <FlatList
            data={points}
            renderItem={({ item }) => (
              <ValueRow label={item.label} value={formatMeasure(item.value, measured)} />
            )}
            initialNumToRender={20}
            tabIndex={0}
          />
        </Sheet>
      )}
    </Card>
  );
}
