import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { showErrorToast } from "~/components/ui/toast";
import { useSyncNow } from "~/services/outbox";

export function SyncNowButton({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  return (
    <Button
      icon="sync"
      label={t("sync.syncNow")}
      isLoading={syncNow.isPending}
      onPress={() => syncNow.mutate(undefined, { onError: showErrorToast })}
      className={className}
    />
  );
}
