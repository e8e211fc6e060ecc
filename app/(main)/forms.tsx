import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormList } from "~/components/forms/form-list";
import { Screen } from "~/components/shell/screen";
import { SubmissionList } from "~/components/submissions/submission-list";
import { SegmentedControl } from "~/components/ui/segmented-control";
import { MANAGER_ROLES } from "~/lib/roles";
import { useHasRole } from "~/providers/account";

const TABS = ["forms", "submissions", "review"] as const;

export default function FormsRoute(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string }>();
  const isManager = useHasRole(MANAGER_ROLES);
  const tabs = TABS.filter((name) => name !== "review" || isManager);
  const tab = tabs.find((name) => name === params.tab) ?? "forms";
  const showTab = (name: (typeof TABS)[number]): void => router.setParams({ tab: name });
  return (
    <Screen title={t("modules.forms")} layout="list">
      <SegmentedControl
        options={tabs.map((name) => ({ value: name, label: t(`forms.tabs.${name}`) }))}
        value={tab}
        onChange={showTab}
      />
      {tab === "forms" && <FormList />}
      {tab === "submissions" && (
        <SubmissionList
          empty={{
            icon: "send-outline",
            title: t("submissions.emptyTitle"),
            message: t("submissions.emptyMessage"),
            action: { label: t("submissions.fillForm"), onPress: () => showTab("forms") },
          }}
        />
      )}
      {tab === "review" && (
        <SubmissionList
          fixedStatus="submitted"
          empty={{
            icon: "clipboard-check-outline",
            title: t("submissions.reviewEmptyTitle"),
            message: t("submissions.reviewEmptyMessage"),
            action: { label: t("submissions.seeAll"), onPress: () => showTab("submissions") },
          }}
        />
      )}
    </Screen>
  );
}
