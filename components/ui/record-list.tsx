import { FlashList } from "@shopify/flash-list";
import { useState, type ComponentProps, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Platform, View, type ViewStyle } from "react-native";

import type { Page } from "~/lib/api/pagination";
import { useIsWide } from "~/lib/hooks/use-is-wide";
import { mergeClasses } from "~/lib/theme/class-names";
import { useThemeColors } from "~/lib/theme/colors";

import { EmptyState, type EmptyStateProps } from "./empty-state";
import { ListRow } from "./list-row";
import { QueryState, type QueryResult } from "./query-state";
import { TableHeader, TableRow, type Column } from "./table";
import { Text } from "./text";

// Lets the last row scroll clear of a floating button and the home bar.
const CONTENT_STYLE = { paddingBottom: 112 };
const EMPTY_CONTENT_STYLE = { flexGrow: 1, paddingBottom: 80 };
// Keeps a table's column titles in view. Inside the list, they share the rows' width beside its scrollbar.
const PINNED_HEADER_STYLE = Platform.select({
  web: { position: "sticky", top: 0, zIndex: 1 } as ViewStyle,
});

export interface ListQuery<Item> extends QueryResult<Item[] | { pages: Page<Item>[] }> {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

export function flattenPages<Item>(data: ListQuery<Item>["data"]): Item[] {
  return Array.isArray(data) ? data : (data?.pages.flatMap((page) => page.items) ?? []);
}

interface RecordListProps<Item> {
  /** A query of an array, or an infinite query of pages. */
  query: ListQuery<Item>;
  describeRow: (item: Item) => Omit<ComponentProps<typeof ListRow>, "onPress">;
  onPressItem?: (item: Item) => void;
  /** On a wide screen the list becomes a table of these columns. */
  columns?: Column<Item>[];
  /** Consecutive rows with the same title form one card. Not used by the table. */
  getGroupTitle?: (item: Item) => string;
  empty: EmptyStateProps;
  /** True while a search or filter is active, which replaces `empty` with "no results". */
  isFiltered?: boolean;
  /** Scrolls with the rows. */
  header?: ReactElement;
}

/** A virtualised list with paging, pull to refresh and every query state. */
export function RecordList<Item extends { id: string }>({
  query,
  describeRow,
  onPressItem,
  columns,
  getGroupTitle,
  empty,
  isFiltered,
  header,
}: RecordListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const tableColumns = useIsWide() ? columns : undefined;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = flattenPages(query.data);
  const noResults: EmptyStateProps = {
    icon: "magnify",
    title: t("states.noResults"),
    message: t("states.noResultsMessage"),
  };

  function getGroupAt(index: number): string | undefined {
    const item = items[index];
    return item && (getGroupTitle && !tableColumns ? getGroupTitle(item) : "");
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const group = getGroupAt(index);
    const isFirst = getGroupAt(index - 1) !== group;
    const onPress = onPressItem && (() => onPressItem(item));
    return (
      <View>
        {isFirst && group ? (
          <Text variant="captionStrong" color="muted" className={index > 0 ? "pb-2 pt-4" : "pb-2"}>
            {group}
          </Text>
        ) : null}
        <View
          className={mergeClasses(
            "overflow-hidden border-x border-b border-border bg-surface",
            isFirst && !tableColumns && "rounded-t-2xl border-t",
            getGroupAt(index + 1) !== group && "rounded-b-2xl",
          )}
        >
          {tableColumns ? (
            <TableRow columns={tableColumns} item={item} onPress={onPress} />
          ) : (
            <ListRow {...describeRow(item)} onPress={onPress} />
          )}
        </View>
      </View>
    );
  }

  function refreshItems(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  return (
    <QueryState query={query}>
      {() => (
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.id}
          contentContainerStyle={items.length > 0 ? CONTENT_STYLE : EMPTY_CONTENT_STYLE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          // Without pressable rows, the keyboard can scroll the list only by focusing it.
          tabIndex={onPressItem ? undefined : 0}
          refreshing={isRefreshing}
          onRefresh={refreshItems}
          onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage?.()}
          ListHeaderComponent={
            <>
              {header}
              {tableColumns && items.length > 0 && <TableHeader columns={tableColumns} />}
            </>
          }
          ListHeaderComponentStyle={header ? undefined : PINNED_HEADER_STYLE}
          ListFooterComponent={
            query.isFetchingNextPage ? (
              <ActivityIndicator
                aria-label={t("states.loading")}
                color={colors.primary}
                className="pt-4"
              />
            ) : null
          }
          ListEmptyComponent={<EmptyState {...(isFiltered ? noResults : empty)} />}
        />
      )}
    </QueryState>
  );
}
