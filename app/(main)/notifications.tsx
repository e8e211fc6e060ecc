import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getTargetHref, TARGET_ICONS } from "~/components/notifications/targets";
import { Screen } from "~/components/shell/screen";
import { Badge } from "~/components/ui/badge";
import { Button } from "~/components/ui/button";
import { IconTile } from "~/components/ui/icon-tile";
import { RecordList } from "~/components/ui/record-list";
import { showErrorToast } from "~/components/ui/toast";
import type { NotificationOutput } from "~/lib/api/generated";
import { formatDay, formatTime } from "~/lib/format/dates";
import { describeNotification } from "~/lib/format/notifications";
import { useCurrentUser } from "~/providers/account";
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotificationsQuery,
  useUnreadCount,
} from "~/services/notifications";

export default function NotificationsRoute(): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();

  function openTarget({ id, readAt, targetType, targetId }: NotificationOutput): void {
    if (!readAt) markRead.mutate({ path: { id } });
    router.navigate(getTargetHref({ type: targetType, id: targetId }, role));
  }

  const markAllButton = (
    <Button
      variant="link"
      size="compact"
      label={t("notifications.markAllRead")}
      disabled={useUnreadCount() === 0}
      onPress={() => markAllRead.mutate({}, { onError: showErrorToast })}
    />
  );
  return (
    <Screen title={t("modules.notifications")} layout="list" actions={markAllButton}>
      <RecordList
        query={useNotificationsQuery()}
        getGroupTitle={(notification) => formatDay(notification.createdAt)}
        describeRow={(notification) => ({
          title: describeNotification(notification),
          subtitle: formatTime(notification.createdAt),
          leading: (
            <IconTile
              icon={TARGET_ICONS[notification.targetType] ?? "bell-outline"}
              tone={notification.readAt ? "neutral" : "primary"}
            />
          ),
          trailing: notification.readAt ? undefined : (
            <Badge tone="warning" label={t("notifications.new")} />
          ),
        })}
        onPressItem={openTarget}
        empty={{
          icon: "bell-outline",
          title: t("notifications.emptyTitle"),
          message: t("notifications.emptyMessage"),
          action: { label: t("shell.goHome"), onPress: () => router.dismissTo("/") },
        }}
      />
    </Screen>
  );
}
