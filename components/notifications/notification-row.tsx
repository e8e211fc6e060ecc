import type { ComponentProps } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "~/components/ui/icon";
import { IconTile } from "~/components/ui/icon-tile";
import type { ListRow } from "~/components/ui/list-row";
import type { Tone } from "~/components/ui/tones";
import type { InboxItem, NotificationType } from "~/lib/api/generated";
import { formatTime } from "~/lib/format/dates";
import { describeNotification } from "~/lib/format/notifications";
import { joinDetails } from "~/lib/format/text";
import { i18n } from "~/lib/i18n";

interface Appearance {
  icon: IconName;
  tone: Tone;
}

// For a type from a server that is newer than the app.
const DEFAULT_APPEARANCE: Appearance = { icon: "bell-outline", tone: "primary" };
const APPEARANCES: Record<NotificationType, Appearance> = {
  reviewRequested: { icon: "clipboard-check-outline", tone: "primary" },
  submissionApproved: { icon: "check", tone: "success" },
  submissionRejected: { icon: "undo", tone: "danger" },
  signoffRequested: { icon: "draw", tone: "primary" },
  submissionSignedOff: { icon: "draw", tone: "success" },
  commentAdded: { icon: "comment-outline", tone: "primary" },
  triggerSubmitted: { icon: "send-outline", tone: "primary" },
  triggerRejected: { icon: "undo", tone: "danger" },
  triggerAnswer: { icon: "flag-outline", tone: "danger" },
  actionAssigned: { icon: "wrench-outline", tone: "primary" },
  actionOverdue: { icon: "clock-alert-outline", tone: "danger" },
  actionClosed: { icon: "check-circle-outline", tone: "success" },
  formOverdue: { icon: "clipboard-alert-outline", tone: "danger" },
  certificationExpiring: { icon: "certificate-outline", tone: "warning" },
  certificationExpired: { icon: "certificate-outline", tone: "danger" },
  documentPublished: { icon: "file-sign", tone: "warning" },
  documentShared: { icon: "file-document-outline", tone: "primary" },
  documentReminder: { icon: "file-sign", tone: "warning" },
  newsPosted: { icon: "newspaper-variant-outline", tone: "primary" },
  equipmentOutOfService: { icon: "forklift", tone: "danger" },
  archiveReady: { icon: "folder-zip-outline", tone: "success" },
  archiveFailed: { icon: "folder-zip-outline", tone: "danger" },
};

/** The sentence of an action or an archive leaves out `subject`, which is its site's name. */
function describeTarget({ targetType, subject, actionDescription }: InboxItem): string | null {
  return actionDescription ?? (["action", "archive"].includes(targetType) ? subject : null);
}

export function describeInboxRow(item: InboxItem): ComponentProps<typeof ListRow> {
  const { icon, tone } = APPEARANCES[item.type] ?? DEFAULT_APPEARANCE;
  return {
    title: describeNotification(item),
    subtitle: joinDetails(describeTarget(item), formatTime(item.createdAt)),
    leading: <IconTile icon={icon} tone={item.readAt ? "neutral" : tone} />,
    trailing: item.readAt ? undefined : (
      <View accessible role="img" aria-label={i18n.t("notifications.new")} className="px-1">
        <Icon name="circle" size={14} color="accent" />
      </View>
    ),
  };
}
