import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { Chip, ChipRow } from "~/components/ui/chip";
import { SearchField } from "~/components/ui/search-field";
import type { DocumentOutput } from "~/lib/api/generated";
import { matchesSearch } from "~/lib/format/text";
import { useHasRole } from "~/providers/account";
import { useDocumentsQuery, useDocumentStatuses } from "~/services/documents";
import { useSavedDocuments } from "~/services/offline-documents";

import { Breadcrumbs } from "./breadcrumbs";
import { AddDocumentSheet } from "./document-sheets";
import { listSubfolders } from "./folders";
import { LibraryList, type LibraryEntry } from "./library-list";

export const LIBRARY_FILTERS = ["all", "waiting", "offline", "archived"] as const;

type LibraryFilter = (typeof LIBRARY_FILTERS)[number];

const EMPTY_ICONS = {
  all: "folder-outline",
  waiting: "check-all",
  offline: "download-circle-outline",
  archived: "archive-outline",
} as const;

interface LibraryScreenProps {
  folder: string;
  initialFilter: LibraryFilter;
}

/** Browses `folder`. A search or a filter covers every folder. */
export function LibraryScreen({ folder, initialFilter }: LibraryScreenProps): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole(["admin"]);
  const { data, error, refetch } = useDocumentsQuery();
  const getStatus = useDocumentStatuses();
  const isSaved = useSavedDocuments();
  const [filter, setFilter] = useState(initialFilter);
  const [search, setSearch] = useState("");
  const [isAdding, setIsAdding] = useState(false);
  const isSearching = search.trim() !== "";
  const isOneFolder = filter === "all" && !isSearching;
  const addDocument = isAdmin
    ? { label: t("documents.add"), icon: "plus" as const, onPress: () => setIsAdding(true) }
    : undefined;
  const emptyAction = filter === "all" ? addDocument : undefined;
  const predicates: Record<LibraryFilter, (document: DocumentOutput) => boolean> = {
    all: (document) => !document.archived,
    waiting: (document) => getStatus(document) === "waiting",
    offline: isSaved,
    archived: (document) => document.archived,
  };

  function listEntries(library: DocumentOutput[]): LibraryEntry[] {
    const documents = library.filter(predicates[filter]);
    if (isOneFolder) {
      return [
        ...listSubfolders(documents, folder).map((child) => ({ ...child, id: child.path })),
        ...documents.filter((document) => document.folder === folder),
      ];
    }
    return documents
      .filter((document) => matchesSearch(`${document.folder} ${document.title}`, search))
      .sort((left, right) => left.folder.localeCompare(right.folder));
  }

  return (
    <Screen title={t("modules.documents")} layout="list" primaryAction={addDocument}>
      <SearchField label={t("documents.search")} value={search} onChange={setSearch} />
      <ChipRow>
        {LIBRARY_FILTERS.filter((name) => isAdmin || name !== "archived").map((name) => (
          <Chip
            key={name}
            label={t(`documents.filters.${name}`)}
            isSelected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </ChipRow>
      {isOneFolder && folder !== "" && (
        <Breadcrumbs folder={folder} onSelect={(path) => router.setParams({ folder: path })} />
      )}
      <LibraryList
        query={{ data: data && listEntries(data), error, refetch }}
        isOneFolder={isOneFolder}
        isFiltered={isSearching}
        empty={{
          icon: EMPTY_ICONS[filter],
          title: t(`documents.empty.${filter}.title`),
          message: t(emptyAction ? "documents.emptyAdmin" : `documents.empty.${filter}.message`),
          action: emptyAction,
        }}
      />
      {isAdding && <AddDocumentSheet folder={folder} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
