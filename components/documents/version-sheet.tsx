import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FileViewerModal } from "~/components/media/file-viewer";
import { Avatar } from "~/components/ui/avatar";
import { Button } from "~/components/ui/button";
import { RecordList } from "~/components/ui/record-list";
import { SearchField } from "~/components/ui/search-field";
import { Sheet } from "~/components/ui/sheet";
import type { DocumentVersionOutput } from "~/lib/api/generated";
import { formatDateTime } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";
import { useDebouncedValue } from "~/lib/hooks/use-debounced-value";
import { useVersionAcknowledgementsQuery } from "~/services/documents";

interface VersionSheetProps {
  documentId: string;
  version: DocumentVersionOutput;
  title: string;
  onClose: () => void;
}

/** One version's file, and who acknowledged it when. */
export function VersionSheet({
  documentId,
  version: { version, status, mediaId, authorName, changeNote, acknowledgementCount },
  title,
  onClose,
}: VersionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [isViewing, setIsViewing] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const query = useVersionAcknowledgementsQuery({ id: documentId, version }, search);
  const emptyKey = status === "replaced" ? "replaced" : "none";
  const footer = (
    <Button
      icon="file-document-outline"
      label={t("documents.openVersion")}
      onPress={() => setIsViewing(true)}
      className="flex-1"
    />
  );
  return (
    <Sheet
      title={title}
      description={joinDetails(t("documents.publishedBy", { name: authorName }), changeNote)}
      footer={footer}
      isScrollable={false}
      onClose={onClose}
    >
      <View className="h-[420px] shrink gap-3">
        {acknowledgementCount > 0 && (
          <SearchField
            label={t("documents.audience.search")}
            value={searchText}
            onChange={setSearchText}
          />
        )}
        <RecordList
          query={query}
          isFiltered={search !== ""}
          getGroupTitle={() => t("documents.acknowledgedCount", { count: acknowledgementCount })}
          describeRow={({ userName, role, acknowledgedAt }) => ({
            title: userName,
            subtitle: joinDetails(
              t(`roles.${role}`),
              acknowledgedAt && formatDateTime(acknowledgedAt),
            ),
            leading: <Avatar name={userName} />,
          })}
          empty={{
            icon: "file-sign",
            title: t(`documents.audience.${emptyKey}Title`),
            message: t(`documents.audience.${emptyKey}Message`),
          }}
        />
      </View>
      {isViewing && (
        <FileViewerModal mediaId={mediaId} title={title} onClose={() => setIsViewing(false)} />
      )}
    </Sheet>
  );
}
