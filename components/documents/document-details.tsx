import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Card, RowGroup } from "~/components/ui/card";
import { DetailRow } from "~/components/ui/detail-row";
import { Icon } from "~/components/ui/icon";
import { Notice } from "~/components/ui/notice";
import { Text } from "~/components/ui/text";
import { SwitchField } from "~/components/ui/toggles";
import type { DocumentOutput } from "~/lib/api/generated";
import { formatDate } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";
import { MANAGER_ROLES } from "~/lib/roles";
import { useHasRole } from "~/providers/account";
import { useCompanyNames } from "~/services/companies";
import { useKeepOffline, useSavedDocuments } from "~/services/offline-documents";
import { useSiteNames } from "~/services/sites";

import { AdminActions } from "./admin-actions";
import { formatFolderPath } from "./folders";
import { ProgressSummary } from "./progress-summary";

function OfflineSetting({ document }: { document: DocumentOutput }): ReactElement {
  const { t } = useTranslation();
  const { isKept, toggleKept } = useKeepOffline(document.id);
  const isSaved = useSavedDocuments()(document);
  if (document.ackRequested) {
    return (
      <Notice
        tone="neutral"
        icon="download-circle-outline"
        message={t(isSaved ? "documents.keptRequired" : "documents.keptPending")}
      />
    );
  }
  const keptHint = isSaved ? "documents.savedOffline" : "documents.keptPending";
  return (
    <Card className="py-2">
      <SwitchField
        label={t("documents.keepOffline")}
        helpText={t(isKept ? keptHint : "documents.keepOfflineHint")}
        value={isKept}
        onChange={toggleKept}
      />
    </Card>
  );
}

function AudienceRow({ document }: { document: DocumentOutput }): ReactElement {
  const { t } = useTranslation();
  const getSiteName = useSiteNames();
  const getCompanyName = useCompanyNames();
  const siteNames = document.audienceSiteIds.map(getSiteName);
  const names = [
    ...(siteNames.length > 0 ? siteNames : [t("documents.allSites")]),
    ...document.audienceCompanyIds.map(getCompanyName),
  ];
  return <DetailRow label={t("documents.sharedWith")}>{joinDetails(...names)}</DetailRow>;
}

interface DocumentDetailsProps {
  document: DocumentOutput;
  /** Called after a change and before another screen opens, to close an enclosing sheet. */
  onDone?: () => void;
}

export function DocumentDetails({ document, onDone }: DocumentDetailsProps): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole(["admin"]);
  const isManager = useHasRole(MANAGER_ROLES);
  const { id, folder, changeNote, requiresAck, released, archived } = document;

  function openScreen(name: "audience" | "versions"): void {
    onDone?.();
    router.push(`/documents/${id}/${name}`);
  }

  return (
    <View className="gap-3">
      <RowGroup>
        <DetailRow label={t("documents.version")}>{String(document.version)}</DetailRow>
        <DetailRow label={t("documents.effectiveDate")}>
          {formatDate(document.effectiveOn)}
        </DetailRow>
        {changeNote !== "" && (
          <DetailRow label={t("documents.whatChanged")}>{changeNote}</DetailRow>
        )}
        {folder !== "" && (
          <DetailRow label={t("documents.folder")}>{formatFolderPath(folder)}</DetailRow>
        )}
        {isAdmin && <AudienceRow document={document} />}
      </RowGroup>
      {isManager && requiresAck && released && !archived && (
        <Pressable
          role="button"
          onPress={() => openScreen("audience")}
          className="active:opacity-70"
        >
          <Card>
            <View className="flex-row items-center justify-between">
              <Text variant="label">{t("documents.audience.title")}</Text>
              <Icon name="chevron-right" color="input" />
            </View>
            <ProgressSummary documentId={id} />
          </Card>
        </Pressable>
      )}
      {isAdmin && (
        <AdminActions
          document={document}
          onChanged={onDone}
          onOpenHistory={() => openScreen("versions")}
        />
      )}
      {!archived && <OfflineSetting document={document} />}
    </View>
  );
}
