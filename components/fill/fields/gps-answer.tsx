import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { CaptureButton } from "~/components/media/capture-button";
import { PermissionPrompt } from "~/components/media/permission-prompt";
import { Button } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { FieldFrame } from "~/components/ui/field-frame";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { Notice } from "~/components/ui/notice";
import { describeFix, describeSiteDistance } from "~/lib/format/gps";
import { MAX_GPS_ACCURACY_METRES, type GpsFix } from "~/lib/forms/value-rules";
import { useThemeColors } from "~/lib/theme/colors";
import { useSitesQuery } from "~/services/sites";

import { useFillEnvironment } from "../fill-context";
import type { InputProps } from "./input-props";
import { useGpsCapture } from "./use-gps-capture";

export function GpsAnswer({ frame, value, onChange }: InputProps<GpsFix>): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { status, accuracyM, startSearch, stopSearch } = useGpsCapture(onChange);
  const { siteId } = useFillEnvironment();
  const site = useSitesQuery().data?.find(({ id }) => id === siteId);
  const { label } = frame;
  const metres = Math.ceil(accuracyM ?? 0);

  function renderControl(): ReactElement {
    if (status === "weak" || status === "unavailable") {
      return (
        <>
          <Notice
            tone="warning"
            title={t(`gps.${status}Title`, { metres })}
            message={t(`gps.${status}Message`, { limit: MAX_GPS_ACCURACY_METRES })}
          />
          <View className="flex-row gap-3">
            <Button
              variant="outline"
              size="compact"
              label={t("gps.continue")}
              onPress={stopSearch}
              className="flex-1"
            />
            <Button
              size="compact"
              icon="refresh"
              label={t("common.retry")}
              onPress={startSearch}
              className="flex-1"
            />
          </View>
        </>
      );
    }
    if (status === "locating") {
      return (
        <RowGroup>
          <ListRow
            title={t("gps.locating")}
            subtitle={accuracyM === undefined ? t("gps.waiting") : t("gps.accuracy", { metres })}
            leading={<ActivityIndicator aria-hidden color={colors.primary} className="w-11" />}
            trailing={
              <Button variant="link" size="compact" label={t("gps.stop")} onPress={stopSearch} />
            }
          />
        </RowGroup>
      );
    }
    if (!value) {
      return (
        <CaptureButton
          icon="crosshairs-gps"
          title={t("gps.record")}
          hint={t("gps.hint")}
          label={t("gps.recordLabel", { label })}
          hasError={Boolean(frame.error)}
          onPress={startSearch}
        />
      );
    }
    const distance = describeSiteDistance(value, site);
    const tone = distance?.isOnSite === false ? "warning" : "success";
    return (
      <RowGroup>
        <ListRow
          title={distance?.text ?? t("gps.recorded")}
          subtitle={describeFix(value)}
          leading={<IconTile icon="crosshairs-gps" tone={tone} />}
          trailing={
            <Button
              variant="link"
              size="compact"
              label={t("gps.retake")}
              aria-label={t("gps.retakeLabel", { label })}
              onPress={startSearch}
              className="-my-3"
            />
          }
        />
      </RowGroup>
    );
  }

  return (
    <FieldFrame {...frame}>
      {renderControl()}
      {status === "denied" && <PermissionPrompt message={t("gps.denied")} />}
    </FieldFrame>
  );
}
