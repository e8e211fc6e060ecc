import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { EmptyState } from "~/components/ui/empty-state";
import { QueryState } from "~/components/ui/query-state";
import { parseFailure } from "~/lib/api/errors";
import { useCurrentUser } from "~/providers/account";
import { useCertificationsQuery } from "~/services/training";

import { CertificationSections } from "./certification-sections";
import { TrainingSheet } from "./training-sheet";

/** An employee's own certifications, or a vendor's, who can also add to them. */
export function CertificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { companyId } = useCurrentUser();
  const query = useCertificationsQuery();
  const [isAdding, setIsAdding] = useState(false);
  const holder = companyId ? { companyId } : undefined;
  const add = holder && { label: t("training.vendor.add"), onPress: () => setIsAdding(true) };
  const isForbidden = parseFailure(query.error).status === 403;
  return (
    <Screen
      title={t("modules.certifications")}
      layout="scroll"
      primaryAction={isForbidden ? undefined : add}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(list) =>
          list.records.length + list.missingCourseNames.length > 0 ? (
            <CertificationSections title={t("training.current")} list={list} holder={holder} />
          ) : (
            <EmptyState
              icon="certificate-outline"
              title={t(holder ? "training.vendor.emptyTitle" : "training.emptyTitle")}
              message={t(holder ? "training.vendor.emptyOwn" : "training.employee.emptyOwn")}
              action={add && { ...add, icon: "plus" }}
            />
          )
        }
      </QueryState>
      {isAdding && <TrainingSheet holder={holder} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
