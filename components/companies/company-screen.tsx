import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CompanyDocuments } from "~/components/documents/company-documents";
import { HolderCertifications } from "~/components/roster/holder-certifications";
import { RecordLayout } from "~/components/roster/record-layout";
import { TrainingSheet } from "~/components/roster/training-sheet";
import { Screen } from "~/components/shell/screen";
import { useMainAction } from "~/components/shell/use-screen-buttons";
import { RowGroup } from "~/components/ui/card";
import { DetailRow } from "~/components/ui/detail-row";
import { QueryState } from "~/components/ui/query-state";
import { Section } from "~/components/ui/section";
import type { CompanyOutput } from "~/lib/api/generated";
import { useHasRole } from "~/providers/account";
import { useCompanyQuery } from "~/services/companies";
import { useSiteNames } from "~/services/sites";
import { useCertificationsQuery } from "~/services/training";

import { CompanyBadge } from "./company-badge";
import { CompanySheet } from "./company-sheet";
import { ContactsSection } from "./contacts-section";
import { LoginsSection } from "./logins-section";

function CompanyDetails({ company }: { company: CompanyOutput }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole(["admin"]);
  const siteNames = company.siteIds.map(useSiteNames()).filter(Boolean);
  const [isEditing, setIsEditing] = useState(false);
  const edit = { label: t("roster.editShort"), onPress: () => setIsEditing(true) };
  return (
    <>
      <Section title={t("roster.details")} action={isAdmin ? edit : undefined}>
        <RowGroup>
          <DetailRow label={t("modules.sites")}>
            {siteNames.join(", ") || t("companies.noSites")}
          </DetailRow>
          {company.contactEmail ? (
            <DetailRow label={t("account.email")}>{company.contactEmail}</DetailRow>
          ) : null}
        </RowGroup>
      </Section>
      {isAdmin && <LoginsSection company={company} />}
      {isEditing && (
        <CompanySheet kind={company.kind} company={company} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

export function CompanyScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const holder = { companyId: id };
  const query = useCompanyQuery(id);
  const isVendor = query.data?.kind === "vendor";
  const certifications = useCertificationsQuery(holder, isVendor);
  const [isAdding, setIsAdding] = useState(false);
  const add = { label: t("training.vendor.add"), onPress: () => setIsAdding(true) };
  const mainAction = useMainAction(isVendor ? { ...add, icon: "plus" } : undefined);
  return (
    <Screen
      title={t("companies.company")}
      documentTitle={query.data?.name}
      layout="scroll"
      {...mainAction}
      onRefresh={() => Promise.all([query.refetch(), isVendor && certifications.refetch()])}
    >
      <QueryState query={query}>
        {(company) => (
          <RecordLayout
            name={company.name}
            subtitle={t(`roles.${company.kind}`)}
            badges={<CompanyBadge company={company} />}
            details={<CompanyDetails company={company} />}
          >
            {isVendor && (
              <HolderCertifications
                title={t("companies.certificates")}
                query={certifications}
                holder={holder}
              />
            )}
            <ContactsSection company={company} />
            <CompanyDocuments companyId={id} />
          </RecordLayout>
        )}
      </QueryState>
      {isAdding && <TrainingSheet holder={holder} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
