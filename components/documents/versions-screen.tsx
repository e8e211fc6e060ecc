import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { RecordList } from "~/components/ui/record-list";
import type { DocumentVersionOutput } from "~/lib/api/generated";
import { formatDate } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";
import { useDocumentQuery, useDocumentVersionsQuery } from "~/services/documents";

import { DocumentStatusBadge } from "./document-row";
import { VersionSheet } from "./version-sheet";

export function VersionsScreen({ documentId }: { documentId: string }): ReactElement {
  const { t } = useTranslation();
  const documentTitle = useDocumentQuery(documentId).data?.title;
  const title = documentTitle ?? t("documents.document");
  const query = useDocumentVersionsQuery(documentId);
  const [openVersion, setOpenVersion] = useState<DocumentVersionOutput | null>(null);
  const versions = query.data?.pages.flatMap(({ items }) =>
    items.map((item) => ({ ...item, id: String(item.version) })),
  );
  const describeCount = ({ acknowledgementCount: count }: DocumentVersionOutput): string =>
    count > 0 ? t("documents.acknowledgedCount", { count }) : "";
  const renderStatus = ({ status }: DocumentVersionOutput): ReactElement => (
    <DocumentStatusBadge status={status} />
  );
  return (
    <Screen title={t("documents.history")} subtitle={documentTitle} layout="list">
      <RecordList
        query={{ ...query, data: versions }}
        getGroupTitle={() => title}
        describeRow={(item) => ({
          title: t("documents.versionNumber", { version: item.version }),
          subtitle: [
            joinDetails(formatDate(item.effectiveOn), describeCount(item)),
            item.changeNote,
          ]
            .join("\n")
            .trim(),
          trailing: renderStatus(item),
        })}
        columns={[
          { title: t("documents.version"), flex: 0.6, render: (item) => String(item.version) },
          { title: t("documents.effective"), render: (item) => formatDate(item.effectiveOn) },
          { title: t("documents.whatChanged"), flex: 3, render: (item) => item.changeNote },
          { title: t("documents.publisher"), render: (item) => item.authorName },
          { title: t("documents.audience.title"), flex: 1.2, render: describeCount },
          { title: t("common.status"), render: renderStatus },
        ]}
        onPressItem={setOpenVersion}
        empty={{
          icon: "history",
          title: t("states.notFoundTitle"),
          message: t("states.notFoundMessage"),
        }}
      />
      {openVersion && (
        <VersionSheet
          documentId={documentId}
          version={openVersion}
          title={t("documents.versionTitle", { title, version: openVersion.version })}
          onClose={() => setOpenVersion(null)}
        />
      )}
    </Screen>
  );
}
