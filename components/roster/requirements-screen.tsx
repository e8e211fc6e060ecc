import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { IconTile } from "~/components/ui/icon-tile";
import { RecordList } from "~/components/ui/record-list";
import type { JobRequirements } from "~/lib/api/generated";
import { useJobRequirementsQuery } from "~/services/training";

import { RequirementsSheet } from "./requirements-sheet";

export function RequirementsScreen(): ReactElement {
  const { t } = useTranslation();
  const [job, setJob] = useState<JobRequirements | null>(null);
  const describeCourses = ({ courses }: JobRequirements): string =>
    courses.map(({ name }) => name).join(", ") || t("matrix.noCourses");
  return (
    <Screen title={t("matrix.requirements")} subtitle={t("matrix.requirementsHint")} layout="list">
      <RecordList
        query={useJobRequirementsQuery()}
        describeRow={(item) => ({
          title: item.jobTitle,
          subtitle: describeCourses(item),
          leading: <IconTile icon="account-hard-hat-outline" />,
        })}
        columns={[
          { title: t("roster.jobTitle"), render: ({ jobTitle }) => jobTitle },
          {
            title: t("matrix.people"),
            render: ({ employeeCount }) => t("roster.peopleCount", { count: employeeCount }),
          },
          { title: t("matrix.requirements"), flex: 3, render: describeCourses },
        ]}
        onPressItem={setJob}
        empty={{
          icon: "account-hard-hat-outline",
          title: t("matrix.noJobsTitle"),
          message: t("matrix.noJobsMessage"),
          action: { label: t("matrix.openRoster"), onPress: () => router.dismissTo("/roster") },
        }}
      />
      {job && <RequirementsSheet job={job} onClose={() => setJob(null)} />}
    </Screen>
  );
}
