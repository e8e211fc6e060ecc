import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormList } from "~/components/forms/form-list";
import { Screen } from "~/components/shell/screen";
import { NO_FILTERS } from "~/components/submissions/list-filters";
import { SubmissionList } from "~/components/submissions/submission-list";
import { SegmentedControl } from "~/components/ui/segmented-control";
import { MANAGER_ROLES } from "~/lib/roles";
import { useHasRole } from "~/providers/account";

const TABS = ["forms", "submissions", "review"] as const;

type Tab = (typeof TABS)[number];

function showTab(tab: Tab): void {
  router.setParams({ ...NO_FILTERS, tab });
}

export default function FormsRoute(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string }>();
  const isManager = useHasRole(MANAGER_ROLES);
  const isClient = useHasRole(["client"]);
  const canFill = !isClient;
  const isAvailable = { forms: canFill, submissions: true, review: isManager || isClient };
  const tabs = TABS.filter((name) => isAvailable[name]);
  const tab = tabs.find((name) => name === params.tab) ?? (isClient ? "submissions" : "forms");
  const describeTab = (name: Tab): string =>
    name === "review" && isClient ? t("submissions.signoffTab") : t(`forms.tabs.${name}`);
  return (
    <Screen title={t("modules.forms")} layout="list">
      <SegmentedControl
        options={tabs.map((name) => ({ value: name, label: describeTab(name) }))}
        value={tab}
        onChange={showTab}
      />
      {tab === "forms" && <FormList />}
      {tab === "submissions" && (
        <SubmissionList
          empty={{
            icon: "send-outline",
            title: t("submissions.emptyTitle"),
            message: t(isClient ? "submissions.clientEmptyMessage" : "submissions.emptyMessage"),
            action: canFill
              ? { label: t("submissions.fillForm"), onPress: () => showTab("forms") }
              : undefined,
          }}
        />
      )}
      {tab === "review" && (
        <SubmissionList
          isQueue
          empty={{
            icon: "clipboard-check-outline",
            title: t(`submissions.${isClient ? "signoff" : "review"}EmptyTitle`),
            message: t(`submissions.${isClient ? "signoff" : "review"}EmptyMessage`),
            action: { label: t("submissions.seeAll"), onPress: () => showTab("submissions") },
          }}
        />
      )}
    </Screen>
  );
}
