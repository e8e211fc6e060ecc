import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Card } from "~/components/ui/card";
import { Icon } from "~/components/ui/icon";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import type { ReportColumn, ReportRow } from "~/lib/api/generated";
import { useFontScale } from "~/lib/hooks/use-font-scale";

import { CellView } from "./cell-view";
import { formatCell, type Cell } from "./labels";
import type { ResultListProps } from "./result-table";

const BRIEF_DETAIL_COUNT = 4;
const MAX_FONT_SCALE_SIDE_BY_SIDE = 1.3;

interface ResultCardsProps extends ResultListProps {
  chart: ReactNode;
  onRefresh: () => Promise<unknown>;
}

function CardDetail({ column, cell }: { column: ReportColumn; cell: Cell }): ReactElement {
  const isStacked = useFontScale() > MAX_FONT_SCALE_SIDE_BY_SIDE;
  return (
    <View className={isStacked ? "" : "flex-row items-center gap-3"}>
      <View className={isStacked ? "" : "flex-1"}>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {column.name}
        </Text>
      </View>
      <View className={isStacked ? "" : "max-w-[60%]"}>
        <CellView isAlignedRight={!isStacked} column={column} cell={cell} />
      </View>
    </View>
  );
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
            <Text variant="label" numberOfLines={3} className="min-w-0 flex-1">
              {title || t("reports.blank")}
            </Text>
            {onPress && <Icon name="chevron-right" color="input" />}
          </View>
          {shownColumns.map((column) => (
            <CardDetail key={column.key} column={column} cell={item.values[column.key]} />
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
