import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { useMainAction } from "~/components/shell/use-screen-buttons";
import { Avatar } from "~/components/ui/avatar";
import { Card } from "~/components/ui/card";
import { RecordList } from "~/components/ui/record-list";
import { SearchField } from "~/components/ui/search-field";
import { SegmentedControl } from "~/components/ui/segmented-control";
import { Text } from "~/components/ui/text";
import { showErrorToast, showToast } from "~/components/ui/toast";
import type { AudienceMember, DocumentReminderReceipt } from "~/lib/api/generated";
import { formatDateTime } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";
import { useDebouncedValue } from "~/lib/hooks/use-debounced-value";
import { useIsNarrow } from "~/lib/hooks/use-is-narrow";
import {
  useAcknowledgementProgressQuery,
  useDocumentAudienceQuery,
  useDocumentQuery,
  useSendDocumentReminders,
} from "~/services/documents";
import { useSiteNames } from "~/services/sites";

import { ProgressSummary } from "./progress-summary";

const TABS = ["outstanding", "acknowledged"] as const;

export function AudienceScreen({ documentId }: { documentId: string }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const getSiteName = useSiteNames();
  const document = useDocumentQuery(documentId).data;
  const progress = useAcknowledgementProgressQuery(documentId).data;
  const reminders = useSendDocumentReminders();
  const isComplete = progress && progress.acknowledgedCount >= progress.audienceCount;
  const [chosenTab, setChosenTab] = useState<(typeof TABS)[number] | null>(null);
  const tab = chosenTab ?? (isComplete ? "acknowledged" : "outstanding");
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const acknowledged = tab === "acknowledged";
  const query = useDocumentAudienceQuery(documentId, { acknowledged, search });
  const emptyKey = acknowledged ? "none" : "complete";

  const describeSites = ({ role, siteIds }: AudienceMember): string =>
    role === "admin"
      ? t("documents.allSites")
      : siteIds.map(getSiteName).filter(Boolean).join(", ");
  const describeAcknowledgement = ({ acknowledgedAt }: AudienceMember): string =>
    acknowledgedAt ? formatDateTime(acknowledgedAt) : t("documents.audience.outstanding");

  function showReceipt({ remindedCount: count }: DocumentReminderReceipt): void {
    if (count > 0) showToast(t("documents.audience.reminded", { count }));
    else showToast(t("documents.audience.alreadyReminded"), "neutral");
  }

  const reminderAction = {
    icon: "bell-ring-outline" as const,
    label: t("documents.audience.remind"),
    isLoading: reminders.isPending,
    onPress: () =>
      reminders.mutate(
        { path: { id: documentId } },
        { onSuccess: showReceipt, onError: showErrorToast },
      ),
  };
  const buttonProps = useMainAction(progress && !isComplete ? reminderAction : undefined);
  const summary = document && (
    <Card className={isNarrow ? "mb-3" : undefined}>
      <Text variant="label" numberOfLines={4}>
        {t("documents.versionTitle", { title: document.title, version: document.version })}
      </Text>
      <ProgressSummary documentId={documentId} />
    </Card>
  );
  return (
    <Screen title={t("documents.audience.title")} layout="list" {...buttonProps}>
      {!isNarrow && summary}
      {(progress || query.data) && (
        <>
          <SegmentedControl
            options={TABS.map((value) => ({ value, label: t(`documents.audience.${value}`) }))}
            value={tab}
            onChange={setChosenTab}
          />
          <SearchField
            label={t("documents.audience.search")}
            value={searchText}
            onChange={setSearchText}
          />
        </>
      )}
      <RecordList
        query={query}
        header={isNarrow && search === "" ? summary : undefined}
        isFiltered={search !== ""}
        describeRow={(member) => ({
          title: member.userName,
          subtitle: joinDetails(
            t(`roles.${member.role}`),
            member.acknowledgedAt ? describeAcknowledgement(member) : describeSites(member),
          ),
          leading: <Avatar name={member.userName} />,
        })}
        columns={[
          { title: t("common.name"), render: (member) => member.userName },
          { title: t("documents.audience.role"), render: (member) => t(`roles.${member.role}`) },
          { title: t("modules.sites"), render: describeSites },
          { title: t("documents.audience.acknowledged"), render: describeAcknowledgement },
        ]}
        empty={{
          icon: acknowledged ? "file-sign" : "check-all",
          title: t(`documents.audience.${emptyKey}Title`),
          message: t(`documents.audience.${emptyKey}Message`),
        }}
      />
    </Screen>
  );
}
