import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View, type ViewStyle } from "react-native";

import { flattenPages } from "~/lib/api/pagination";
import { useIsWide } from "~/lib/hooks/use-is-wide";
import { mergeClasses } from "~/lib/theme/class-names";

import type { EmptyStateProps } from "./empty-state";
import { ListRow } from "./list-row";
import { PagedList, type ListQuery } from "./paged-list";
import { TableHeader, TableRow, type Column } from "./table";
import { Text } from "./text";

// Keeps a table's column titles in view. Inside the list, they share the rows' width beside its scrollbar.
const PINNED_HEADER_STYLE = Platform.select({
  web: { position: "sticky", top: 0, zIndex: 1 } as ViewStyle,
});

interface RecordListProps<Item> {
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

/** A `PagedList` of rows in cards, or a table on a wide screen. */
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
  const tableColumns = useIsWide() ? columns : undefined;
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

  return (
    <PagedList
      query={query}
      empty={isFiltered ? noResults : empty}
      renderItem={renderItem}
      // Without pressable rows, the keyboard can scroll the list only by focusing it.
      tabIndex={onPressItem ? undefined : 0}
      ListHeaderComponent={
        <>
          {header}
          {tableColumns && items.length > 0 && <TableHeader columns={tableColumns} />}
        </>
      }
      ListHeaderComponentStyle={header ? undefined : PINNED_HEADER_STYLE}
    />
  );
}
