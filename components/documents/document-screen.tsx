import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FileViewer } from "~/components/media/file-viewer";
import { Screen } from "~/components/shell/screen";
import { IconButton } from "~/components/ui/icon-button";
import { QueryState } from "~/components/ui/query-state";
import { Sheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import type { DocumentOutput } from "~/lib/api/generated";
import { useFontScale } from "~/lib/hooks/use-font-scale";
import { useIsWide } from "~/lib/hooks/use-is-wide";
import { useDocumentQuery, useDocumentStatuses } from "~/services/documents";
import { useSavedDocuments } from "~/services/offline-documents";

import { AcknowledgementBar } from "./acknowledgement-bar";
import { DocumentDetails } from "./document-details";
import { describeVersion, DocumentIcon } from "./document-row";

// From this text size the summary drops its icon and change note, to leave the file room.
const COMPACT_SUMMARY_FONT_SCALE = 1.5;

interface DocumentSummaryProps {
  document: DocumentOutput;
  onPress: () => void;
}

function DocumentSummary({ document, onPress }: DocumentSummaryProps): ReactElement {
  const isSaved = useSavedDocuments();
  const isCompact = useFontScale() >= COMPACT_SUMMARY_FONT_SCALE;
  return (
    <Pressable role="button" onPress={onPress} className="gap-2 active:opacity-70">
      <View className="flex-row items-center gap-3">
        {!isCompact && <DocumentIcon document={document} isSaved={isSaved(document)} />}
        <View className="flex-1">
          <Text variant={isCompact ? "label" : "heading"} numberOfLines={2}>
            {document.title}
          </Text>
          <Text variant="caption" color="muted">
            {describeVersion(document)}
          </Text>
        </View>
      </View>
      {!isCompact && document.changeNote !== "" && (
        <Text variant="caption" numberOfLines={2}>
          {document.changeNote}
        </Text>
      )}
    </Pressable>
  );
}

export function DocumentScreen({ documentId }: { documentId: string }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const query = useDocumentQuery(documentId);
  const getStatus = useDocumentStatuses();
  const [displayedMediaId, setDisplayedMediaId] = useState<string | null>(null);
  const [isShowingDetails, setIsShowingDetails] = useState(false);
  const openDetails = (): void => setIsShowingDetails(true);
  const closeDetails = (): void => setIsShowingDetails(false);
  const current = query.data;
  const status = current && getStatus(current);

  function renderDocument(document: DocumentOutput): ReactElement {
    return (
      <View className="flex-1 gap-3 lg:flex-row lg:gap-6 lg:pb-4">
        {!isWide && <DocumentSummary document={document} onPress={openDetails} />}
        <View
          className="-mx-4 flex-1 overflow-hidden border-t border-border lg:mx-0 lg:rounded-2xl lg:border"
          style={{ marginBottom: status ? 0 : bottom }}
        >
          <FileViewer
            mediaId={document.mediaId}
            title={document.title}
            onLoad={() => setDisplayedMediaId(document.mediaId)}
          />
        </View>
        {isWide && (
          <ScrollView className="w-[340px] grow-0">
            <DocumentDetails document={document} />
          </ScrollView>
        )}
        {isShowingDetails && (
          <Sheet title={document.title} onClose={closeDetails}>
            <DocumentDetails document={document} onDone={closeDetails} />
          </Sheet>
        )}
      </View>
    );
  }

  return (
    <Screen
      title={isWide && current ? current.title : t("documents.document")}
      layout="list"
      actions={
        current && !isWide ? (
          <IconButton icon="dots-horizontal" label={t("documents.details")} onPress={openDetails} />
        ) : undefined
      }
      footer={
        status && (
          <AcknowledgementBar
            document={current}
            status={status}
            isDisplayed={displayedMediaId === current.mediaId}
          />
        )
      }
    >
      <QueryState query={query}>{renderDocument}</QueryState>
    </Screen>
  );
}
