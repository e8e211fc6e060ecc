import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmployeeDeviceEvents } from "~/components/equipment/employee-device-events";
import { Screen } from "~/components/shell/screen";
import { Badge } from "~/components/ui/badge";
import { QueryState } from "~/components/ui/query-state";
import { useEmployeeQuery } from "~/services/roster";
import { useSiteNames } from "~/services/sites";
import { useCertificationsQuery } from "~/services/training";

import { CertificationSections } from "./certification-sections";
import { ComplianceBadge } from "./compliance-badge";
import { EmployeeDetails } from "./employee-details";
import { RecordLayout } from "./record-layout";
import { omitStaleError } from "./section-query";
import { SubmissionSection } from "./submission-section";
import { TrainingSheet } from "./training-sheet";

export function EmployeeScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const holder = { employeeId: id };
  const getSiteName = useSiteNames();
  const query = useEmployeeQuery(id);
  const certifications = useCertificationsQuery(holder);
  const [isAdding, setIsAdding] = useState(false);
  const add = { label: t("training.employee.add"), onPress: () => setIsAdding(true) };
  return (
    <Screen
      title={t("roster.employee")}
      layout="scroll"
      primaryAction={query.data && add}
      onRefresh={() => Promise.all([query.refetch(), certifications.refetch()])}
    >
      <QueryState query={query}>
        {(employee) => (
          <RecordLayout
            name={employee.name}
            subtitle={employee.jobTitle || getSiteName(employee.siteId)}
            badge={
              employee.active ? (
                <ComplianceBadge status={employee.complianceStatus} />
              ) : (
                <Badge label={t("roster.hasLeft")} />
              )
            }
            details={
              <>
                <EmployeeDetails employee={employee} />
                <SubmissionSection
                  title={t("roster.linkedForms")}
                  emptyMessage={t("roster.noLinkedForms", { name: employee.name })}
                  filter={{ linkedRecordId: id }}
                />
                <EmployeeDeviceEvents employeeId={id} />
              </>
            }
          >
            <QueryState query={omitStaleError(certifications)}>
              {(list) => (
                <CertificationSections
                  title={t("modules.certifications")}
                  list={list}
                  holder={holder}
                />
              )}
            </QueryState>
          </RecordLayout>
        )}
      </QueryState>
      {isAdding && <TrainingSheet holder={holder} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
