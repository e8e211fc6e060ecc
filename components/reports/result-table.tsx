import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View, type ViewStyle } from "react-native";

import { Text } from "~/components/ui/text";
import type { ColumnType, ReportColumn, ReportRow } from "~/lib/api/generated";

import { CellView } from "./cell-view";

const MIN_WIDTHS: Record<ColumnType, number> = {
  text: 184,
  number: 124,
  date: 124,
  dateTime: 170,
  boolean: 110,
  choice: 140,
  enum: 136,
  site: 150,
  form: 200,
};
const LONG_TEXT_KEYS = ["description", "closingNote", "question", "document"];
const LONG_TEXT_WIDTH = 300;

export interface ResultListProps {
  columns: ReportColumn[];
  rows: ReportRow[];
  countLabel: string;
  /** Undefined for a row without a record. */
  getOpenAction: (row: ReportRow) => (() => void) | undefined;
  onEndReached: () => void;
}

function getMinWidth({ key, type }: ReportColumn): number {
  return LONG_TEXT_KEYS.includes(key) ? LONG_TEXT_WIDTH : MIN_WIDTHS[type];
}

function getCellStyle(column: ReportColumn): ViewStyle {
  const width = getMinWidth(column);
  return { width, flexGrow: width, paddingHorizontal: 12 };
}

/** The wide layout: the header stays in view, and many columns scroll sideways. */
export function ResultTable({
  columns,
  rows,
  countLabel,
  getOpenAction,
  onEndReached,
}: ResultListProps): ReactElement {
  const { t } = useTranslation();
  const [availableWidth, setAvailableWidth] = useState(0);
  const contentWidth = columns.reduce((sum, column) => sum + getMinWidth(column), 0);
  const isOverflowing = availableWidth > 0 && contentWidth > availableWidth;

  function renderRow({ item }: { item: ReportRow }): ReactElement {
    const onPress = getOpenAction(item);
    return (
      <Pressable
        role={onPress && "button"}
        disabled={!onPress}
        onPress={onPress}
        className="min-h-12 flex-row items-center border-b border-border py-2 active:bg-control web:hover:bg-control"
      >
        {columns.map((column) => (
          <View key={column.key} style={getCellStyle(column)}>
            <CellView
              column={column}
              cell={item.values[column.key]}
              isAlignedRight={column.type === "number"}
            />
          </View>
        ))}
      </Pressable>
    );
  }

  return (
    <>
      <View className="flex-row justify-between gap-3">
        <Text role="heading" aria-level={2} variant="captionStrong" color="muted">
          {countLabel}
        </Text>
        {isOverflowing && (
          <Text variant="caption" color="muted">
            {t("reports.results.scrollHint")}
          </Text>
        )}
      </View>
      <View className="mb-6 flex-1 overflow-hidden rounded-2xl border border-border bg-surface">
        <ScrollView
          horizontal
          onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
        >
          <View style={{ width: Math.max(contentWidth, availableWidth) }}>
            <View className="flex-row items-center border-b border-border bg-canvas py-2.5">
              {columns.map((column) => (
                <View key={column.key} style={getCellStyle(column)}>
                  <Text
                    variant="captionStrong"
                    color="muted"
                    numberOfLines={2}
                    className={column.type === "number" ? "text-right" : ""}
                  >
                    {column.name}
                  </Text>
                </View>
              ))}
            </View>
            <FlashList
              data={rows}
              renderItem={renderRow}
              maintainVisibleContentPosition={{ disabled: true }}
              onEndReached={onEndReached}
            />
          </View>
        </ScrollView>
      </View>
    </>
  );
}
