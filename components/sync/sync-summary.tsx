import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "~/components/ui/badge";
import { Card } from "~/components/ui/card";
import { Text } from "~/components/ui/text";
import { useIsOnline } from "~/lib/hooks/use-is-online";
import { useUnsentCount } from "~/services/outbox";

export function SyncSummary(): ReactElement {
  const { t } = useTranslation();
  const count = useUnsentCount();
  return (
    <Card className="flex-row items-center">
      <Text variant="heading" className="flex-1">
        {count > 0 ? t("sync.waitingCount", { count }) : t("sync.allSent")}
      </Text>
      {useIsOnline() ? (
        <Badge tone="success" icon="wifi" label={t("sync.online")} />
      ) : (
        <Badge icon="wifi-off" label={t("sync.offline")} />
      )}
    </Card>
  );
}
