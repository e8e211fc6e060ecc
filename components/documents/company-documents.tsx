import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyNote } from "~/components/roster/empty-note";
import { SectionState } from "~/components/roster/section-state";
import { RowGroup } from "~/components/ui/card";
import { ListRow } from "~/components/ui/list-row";
import { Section } from "~/components/ui/section";
import type { DocumentOutput } from "~/lib/api/generated";
import { useDocumentsQuery } from "~/services/documents";

import { describeVersion, DocumentIcon } from "./document-row";

export function CompanyDocuments({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation();

  function renderDocuments(library: DocumentOutput[]): ReactElement {
    const documents = library.filter(
      ({ archived, audienceCompanyIds }) => !archived && audienceCompanyIds.includes(companyId),
    );
    if (documents.length === 0) return <EmptyNote message={t("documents.emptyCompany")} />;
    return (
      <RowGroup>
        {documents.map((document) => (
          <ListRow
            key={document.id}
            title={document.title}
            subtitle={describeVersion(document)}
            leading={<DocumentIcon document={document} />}
            onPress={() => router.push(`/documents/${document.id}`)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Section title={t("modules.documents")}>
      <SectionState query={useDocumentsQuery()}>{renderDocuments}</SectionState>
    </Section>
  );
}
