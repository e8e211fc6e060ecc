import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "~/components/ui/badge";
import { Icon } from "~/components/ui/icon";
import { IconTile } from "~/components/ui/icon-tile";
import type { Tone } from "~/components/ui/tones";
import type { DocumentOutput, DocumentVersionStatus } from "~/lib/api/generated";
import { formatDate } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";
import { i18n } from "~/lib/i18n";
import type { DocumentStatus } from "~/services/documents";

type Status = DocumentStatus | DocumentVersionStatus;

const STATUS_TONES: Record<Status, Tone> = {
  waiting: "warning",
  queued: "primary",
  acknowledged: "success",
  scheduled: "primary",
  archived: "neutral",
  current: "success",
  replaced: "neutral",
};

export function DocumentStatusBadge({ status }: { status: Status | null }): ReactElement | null {
  const { t } = useTranslation();
  return status && <Badge tone={STATUS_TONES[status]} label={t(`documents.status.${status}`)} />;
}

export function describeVersion({
  version,
  effectiveOn,
}: Pick<DocumentOutput, "version" | "effectiveOn">): string {
  return joinDetails(i18n.t("documents.versionNumber", { version }), formatDate(effectiveOn));
}

interface DocumentIconProps {
  document: DocumentOutput;
  isSaved?: boolean;
}

/** The file's type, with a marker when the file is on this device. */
export function DocumentIcon({ document, isSaved }: DocumentIconProps): ReactElement {
  const { t } = useTranslation();
  const isPdf = document.mime === "application/pdf";
  return (
    <View>
      <IconTile icon={isPdf ? "file-document-outline" : "file-image-outline"} />
      {isSaved && (
        <View
          accessible
          role="img"
          aria-label={t("documents.savedOffline")}
          className="absolute -bottom-1 -right-1 rounded-full bg-surface"
        >
          <Icon name="download-circle" size={20} color="success" />
        </View>
      )}
    </View>
  );
}
