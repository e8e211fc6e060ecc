import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { parseFailure } from "~/lib/api/errors";
import { flattenPages, type Page } from "~/lib/api/pagination";
import { useThemeColors } from "~/lib/theme/colors";

import { EmptyState, type EmptyStateProps } from "./empty-state";
import { useReportForbiddenList } from "./forbidden-list";
import { QueryState, type QueryResult } from "./query-state";

// Lets the last row scroll clear of a floating button and the home bar.
const CONTENT_STYLE = { paddingBottom: 112 };
const EMPTY_CONTENT_STYLE = { flexGrow: 1, paddingBottom: 80 };

export interface ListQuery<Item> extends QueryResult<Item[] | { pages: Page<Item>[] }> {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, "data"> {
  /** A query of an array, or an infinite query of pages. */
  query: ListQuery<Item>;
  empty: EmptyStateProps;
}

/** A virtualised list with paging, pull to refresh and every query state. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  ...props
}: PagedListProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = flattenPages(query.data);
  const isReplaced = useReportForbiddenList(parseFailure(query.error).status === 403);

  function refreshItems(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  if (isReplaced) return null;
  return (
    <QueryState query={query}>
      {() => (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          contentContainerStyle={items.length > 0 ? CONTENT_STYLE : EMPTY_CONTENT_STYLE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={isRefreshing}
          onRefresh={refreshItems}
          onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage?.()}
          ListFooterComponent={
            query.isFetchingNextPage ? (
              <ActivityIndicator
                aria-label={t("states.loading")}
                color={colors.primary}
                className="pt-4"
              />
            ) : null
          }
          ListEmptyComponent={<EmptyState {...empty} />}
          {...props}
        />
      )}
    </QueryState>
  );
}
