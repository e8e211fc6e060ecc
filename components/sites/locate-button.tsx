import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGpsCapture } from "~/components/fill/fields/use-gps-capture";
import { PermissionPrompt } from "~/components/media/permission-prompt";
import { Button } from "~/components/ui/button";
import { Notice } from "~/components/ui/notice";
import { formatCoordinates } from "~/lib/format/gps";

/** Reports the device's coordinates, as text. */
export function LocateButton({ onLocate }: { onLocate: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { status, startSearch } = useGpsCapture((fix) => onLocate(formatCoordinates(fix)));
  const hasFailed = status === "weak" || status === "unavailable";
  return (
    <>
      <Button
        variant="outline"
        size="compact"
        icon="crosshairs-gps"
        label={t("sites.locate")}
        isLoading={status === "locating"}
        onPress={startSearch}
      />
      {status === "denied" && <PermissionPrompt message={t("gps.denied")} />}
      {hasFailed && <Notice tone="warning" message={t("sites.locateFailed")} />}
    </>
  );
}
