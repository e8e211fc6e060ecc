import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "~/components/ui/icon-button";
import { useUnreadCount } from "~/services/notifications";

export function BellButton({ onNavigate }: { onNavigate?: () => void }): ReactElement {
  const { t } = useTranslation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      label={count > 0 ? t("notifications.unread", { count }) : t("modules.notifications")}
      count={count}
      onPress={() => {
        onNavigate?.();
        router.navigate("/notifications");
      }}
    />
  );
}
