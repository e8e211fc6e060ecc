import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen } from "~/components/shell/screen";
import { RecordList } from "~/components/ui/record-list";
import { showErrorToast } from "~/components/ui/toast";
import { formatDay } from "~/lib/format/dates";
import { buildPushTarget } from "~/lib/format/notifications";
import {
  useMarkAllNotificationsRead,
  useNotificationsQuery,
  useUnreadCount,
} from "~/services/notifications";

import { describeInboxRow } from "./notification-row";
import { UnreadFilter } from "./unread-filter";
import { useOpenTarget } from "./use-open-target";

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const query = useNotificationsQuery({ unreadOnly: isUnreadOnly });
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllNotificationsRead();
  const openTarget = useOpenTarget();

  return (
    <Screen title={t("modules.notifications")} layout="list">
      <View className="flex-1 gap-3 lg:max-w-[756px]">
        <UnreadFilter
          allLabel={t("notifications.all")}
          isUnreadOnly={isUnreadOnly}
          hasUnread={unreadCount > 0 && query.data !== undefined}
          isMarking={markAllRead.isPending}
          onChange={setIsUnreadOnly}
          onMarkAllRead={() => markAllRead.mutate({}, { onError: showErrorToast })}
        />
        <RecordList
          query={query}
          getGroupTitle={(item) => formatDay(item.createdAt)}
          describeRow={describeInboxRow}
          onPressItem={(item) =>
            openTarget(buildPushTarget(item), { isRead: item.readAt !== null })
          }
          empty={{
            icon: "bell-outline",
            title: t("notifications.emptyTitle"),
            message: t("notifications.emptyMessage"),
            action: { label: t("shell.goHome"), onPress: () => router.dismissTo("/") },
          }}
        />
      </View>
    </Screen>
  );
}
