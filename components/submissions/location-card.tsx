import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MediaImage } from "~/components/media/media-image";
import { RowGroup } from "~/components/ui/card";
import { Notice } from "~/components/ui/notice";
import { Text } from "~/components/ui/text";
import type { SubmissionDetail } from "~/lib/api/generated";
import { formatNumber } from "~/lib/format/numbers";
import { getActiveNumberLocale } from "~/lib/i18n";
import { useThemeName } from "~/lib/theme/theme-name";
import { useApiSource } from "~/services/media";

export function LocationCard({ submission }: { submission: SubmissionDetail }): ReactElement {
  const { t } = useTranslation();
  const { id, revision, siteName: site, gpsAccuracyM, siteDistanceM, siteDirection } = submission;
  const theme = useThemeName();
  // The image cache is keyed by URL, and the map differs by revision and locale.
  const query = `theme=${theme}&revision=${revision}&locale=${getActiveNumberLocale()}`;
  const source = useApiSource(`/submissions/${id}/map?${query}`);
  if (gpsAccuracyM === null) {
    return (
      <Notice tone="neutral" icon="map-marker-off-outline" message={t("submissions.noLocation")} />
    );
  }

  function describeDistance(metres: number): string {
    return Math.round(metres) < 1000
      ? t("submissions.metres", { value: Math.round(metres) })
      : t("submissions.kilometres", { value: formatNumber(Math.round(metres / 100) / 10) });
  }

  function describeOffset(): string {
    if (siteDistanceM === null || !siteDirection) {
      return t("submissions.noSiteCoordinates", { site });
    }
    if (siteDistanceM < 1) return t("submissions.onSite", { site });
    const distance = describeDistance(siteDistanceM);
    return t(`submissions.offsets.${siteDirection}`, { distance, site });
  }

  return (
    <RowGroup>
      <View className="aspect-[2] w-full bg-control">
        <MediaImage source={source} label={t("submissions.mapLabel")} />
      </View>
      <View className="px-3.5 py-3">
        <Text variant="captionStrong">{describeOffset()}</Text>
        <Text variant="caption" color="muted">
          {t("submissions.accuracy", { distance: describeDistance(gpsAccuracyM) })}
        </Text>
      </View>
    </RowGroup>
  );
}
