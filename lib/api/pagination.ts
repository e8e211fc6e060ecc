export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const MAX_PAGE_SIZE = 500;

export function flattenPages<Item>(data: Item[] | { pages: Page<Item>[] } | undefined): Item[] {
  return Array.isArray(data) ? data : (data?.pages.flatMap((page) => page.items) ?? []);
}

/** For the short lists that must be complete offline, such as sites and forms. */
export async function fetchAllPages<Item>(
  fetchPage: (options: { query: { limit: number; cursor?: string } }) => Promise<{
    data: Page<Item>;
  }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await fetchPage({ query: { limit: MAX_PAGE_SIZE, cursor } });
    items.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
