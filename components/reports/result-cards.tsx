import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Card } from "~/components/ui/card";
import { Icon } from "~/components/ui/icon";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import type { ReportRow } from "~/lib/api/generated";

import { CellView } from "./cell-view";
import { formatCell } from "./labels";
import type { ResultListProps } from "./result-table";

const BRIEF_DETAIL_COUNT = 4;

interface ResultCardsProps extends ResultListProps {
  chart: ReactNode;
  countLabel: string;
  onRefresh: () => Promise<unknown>;
}

/** The phone layout: a card per row, titled by its first column. */
export function ResultCards({
  columns: [titleColumn, ...detailColumns],
  rows,
  getOpenAction,
  onEndReached,
  chart,
  countLabel,
  onRefresh,
}: ResultCardsProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const shownColumns = isExpanded ? detailColumns : detailColumns.slice(0, BRIEF_DETAIL_COUNT);
  const toggle = {
    label: t(isExpanded ? "reports.results.showFewer" : "reports.results.showAll"),
    onPress: () => setIsExpanded(!isExpanded),
  };

  function renderCard({ item }: { item: ReportRow }): ReactElement {
    const onPress = getOpenAction(item);
    const title = titleColumn && formatCell(titleColumn, item.values[titleColumn.key]);
    return (
      <Pressable
        role={onPress && "button"}
        disabled={!onPress}
        onPress={onPress}
        className="pb-3 active:opacity-70"
      >
        <Card className="gap-1.5">
          <View className="flex-row items-center gap-2">
            <Text variant="label" numberOfLines={2} className="flex-1">
              {title || t("reports.blank")}
            </Text>
            {onPress && <Icon name="chevron-right" color="input" />}
          </View>
          {shownColumns.map((column) => (
            <View key={column.key} className="flex-row items-center gap-3">
              <Text variant="caption" color="muted" numberOfLines={2} className="flex-1">
                {column.name}
              </Text>
              <View className="max-w-[60%] flex-row">
                <CellView isAlignedRight column={column} cell={item.values[column.key]} />
              </View>
            </View>
          ))}
        </Card>
      </Pressable>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderCard}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {chart}
          <Section
            title={countLabel}
            action={detailColumns.length > BRIEF_DETAIL_COUNT ? toggle : undefined}
          />
        </View>
      }
    />
  );
}
