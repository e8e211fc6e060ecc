import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmployeeDeviceEvents } from "~/components/equipment/employee-device-events";
import { Screen } from "~/components/shell/screen";
import { useMainAction } from "~/components/shell/use-screen-buttons";
import { Badge } from "~/components/ui/badge";
import { QueryState } from "~/components/ui/query-state";
import { joinDetails } from "~/lib/format/text";
import { useEmployeeQuery } from "~/services/roster";
import { useSiteNames } from "~/services/sites";
import { useCertificationsQuery } from "~/services/training";

import { CertificationBadge, ComplianceBadge } from "./compliance-badge";
import { EmployeeDetails } from "./employee-details";
import { HolderCertifications } from "./holder-certifications";
import { RecordLayout } from "./record-layout";
import { SubmissionSection } from "./submission-section";
import { TrainingSheet } from "./training-sheet";

export function EmployeeScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const holder = { employeeId: id };
  const getSiteName = useSiteNames();
  const query = useEmployeeQuery(id);
  const certifications = useCertificationsQuery(holder);
  const [isAdding, setIsAdding] = useState(false);
  const missingCount = certifications.data?.missingCourseNames.length ?? 0;
  const mainAction = useMainAction(
    query.data && {
      label: t("training.employee.add"),
      icon: "plus",
      onPress: () => setIsAdding(true),
    },
  );
  return (
    <Screen
      title={t("roster.employee")}
      documentTitle={query.data?.name}
      layout="scroll"
      {...mainAction}
      onRefresh={() => Promise.all([query.refetch(), certifications.refetch()])}
    >
      <QueryState query={query}>
        {(employee) => (
          <RecordLayout
            name={employee.name}
            subtitle={joinDetails(employee.jobTitle, getSiteName(employee.siteId))}
            badges={
              employee.active ? (
                <>
                  <ComplianceBadge status={employee.complianceStatus} />
                  {missingCount > 0 && (
                    <CertificationBadge
                      status="missing"
                      label={t("training.missingCount", { count: missingCount })}
                    />
                  )}
                </>
              ) : (
                <Badge label={t("roster.hasLeft")} />
              )
            }
            details={
              <>
                <EmployeeDetails employee={employee} />
                <EmployeeDeviceEvents employeeId={id} />
              </>
            }
          >
            <HolderCertifications
              title={t("modules.certifications")}
              query={certifications}
              holder={holder}
            />
            <SubmissionSection
              title={t("roster.linkedForms")}
              emptyMessage={t("roster.noLinkedForms", { name: employee.name })}
              filter={{ linkedRecordId: id }}
            />
          </RecordLayout>
        )}
      </QueryState>
      {isAdding && <TrainingSheet holder={holder} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
