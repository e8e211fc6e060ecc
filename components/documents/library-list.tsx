import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "~/components/ui/badge";
import type { EmptyStateProps } from "~/components/ui/empty-state";
import { Icon } from "~/components/ui/icon";
import { IconTile } from "~/components/ui/icon-tile";
import type { ListQuery } from "~/components/ui/paged-list";
import { RecordList } from "~/components/ui/record-list";
import { Text } from "~/components/ui/text";
import type { DocumentOutput } from "~/lib/api/generated";
import { formatDate } from "~/lib/format/dates";
import { useDocumentStatuses } from "~/services/documents";
import { useSavedDocuments } from "~/services/offline-documents";

import { describeVersion, DocumentIcon, DocumentStatusBadge } from "./document-row";
import { formatFolderPath, type Folder } from "./folders";

export type LibraryEntry = DocumentOutput | (Folder & { id: string; documents: DocumentOutput[] });

interface LibraryListProps {
  query: ListQuery<LibraryEntry>;
  /** False when the entries come from several folders, which then head their rows. */
  isOneFolder: boolean;
  isFiltered: boolean;
  empty: EmptyStateProps;
}

export function LibraryList({ isOneFolder, ...list }: LibraryListProps): ReactElement {
  const { t } = useTranslation();
  const getStatus = useDocumentStatuses();
  const isSaved = useSavedDocuments();

  const getName = (entry: LibraryEntry): string => ("path" in entry ? entry.name : entry.title);

  function describeLocation(entry: LibraryEntry): string {
    if ("path" in entry) return t("documents.folders");
    return (!isOneFolder && formatFolderPath(entry.folder)) || t("modules.documents");
  }

  function describeEntry(entry: LibraryEntry): string {
    if (!("path" in entry)) return describeVersion(entry);
    return t("documents.count", { count: entry.documents.length });
  }

  function renderIcon(entry: LibraryEntry): ReactElement {
    if ("path" in entry) return <IconTile icon="folder-outline" tone="neutral" />;
    return <DocumentIcon document={entry} isSaved={isSaved(entry)} />;
  }

  function renderStatus(entry: LibraryEntry): ReactElement | null {
    if (!("path" in entry)) {
      const status = getStatus(entry);
      return status && <DocumentStatusBadge status={status} />;
    }
    const count = entry.documents.filter((document) => getStatus(document) === "waiting").length;
    if (count === 0) return null;
    return <Badge tone="warning" label={t("documents.waitingCount", { count })} />;
  }

  function renderCompactStatus(entry: LibraryEntry): ReactElement | null {
    if ("path" in entry || getStatus(entry) !== "acknowledged") return renderStatus(entry);
    return (
      <View accessible role="img" aria-label={t("documents.status.acknowledged")}>
        <Icon name="check-circle-outline" size={24} color="success" />
      </View>
    );
  }

  function renderNameCell(entry: LibraryEntry): ReactElement {
    const detail =
      "path" in entry ? describeEntry(entry) : !isOneFolder && formatFolderPath(entry.folder);
    return (
      <View className="flex-row items-center gap-3">
        {renderIcon(entry)}
        <View className="flex-1">
          <Text variant="captionStrong" numberOfLines={2}>
            {getName(entry)}
          </Text>
          {detail ? (
            <Text variant="small" color="muted">
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
    );
  }

  function openEntry(entry: LibraryEntry): void {
    if ("path" in entry) router.push({ pathname: "/documents", params: { folder: entry.path } });
    else router.push(`/documents/${entry.id}`);
  }

  return (
    <RecordList
      {...list}
      getGroupTitle={describeLocation}
      describeRow={(entry) => ({
        title: getName(entry),
        subtitle: describeEntry(entry),
        leading: renderIcon(entry),
        trailing: renderCompactStatus(entry),
      })}
      columns={[
        { title: t("common.name"), flex: 4, render: renderNameCell },
        {
          title: t("documents.version"),
          render: (entry) => ("path" in entry ? "" : String(entry.version)),
        },
        {
          title: t("documents.effective"),
          flex: 1.5,
          render: (entry) => ("path" in entry ? "" : formatDate(entry.effectiveOn)),
        },
        { title: t("common.status"), flex: 1.5, render: renderStatus },
      ]}
      onPressItem={openEntry}
    />
  );
}
