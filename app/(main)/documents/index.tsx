import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { LIBRARY_FILTERS, LibraryScreen } from "~/components/documents/library-screen";

export default function DocumentsRoute(): ReactElement {
  const { folder = "", filter } = useLocalSearchParams<{ folder?: string; filter?: string }>();
  const initialFilter = LIBRARY_FILTERS.find((name) => name === filter) ?? "all";
  return <LibraryScreen folder={folder} initialFilter={initialFilter} />;
}
