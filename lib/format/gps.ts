import type { SiteOutput } from "~/lib/api/generated";
import { findNearestSite } from "~/lib/equipment/position";
import type { GpsFix } from "~/lib/forms/value-rules";
import { i18n } from "~/lib/i18n";

import { formatTime } from "./dates";
import { formatNumber } from "./numbers";
import { joinDetails } from "./text";

/** A site is stored as one point, so this stands for its extent. */
const SITE_RADIUS_METRES = 150;

/** Five decimals resolve about one metre. */
export function formatCoordinates({ lat, lng }: Pick<GpsFix, "lat" | "lng">): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function describeFix({ accuracyM, at }: GpsFix): string {
  return joinDetails(i18n.t("gps.accuracy", { metres: Math.ceil(accuracyM) }), formatTime(at));
}

/** "On site", or the distance from it. Null for a site that is unknown or has no coordinates. */
export function describeSiteDistance(
  fix: GpsFix,
  site: SiteOutput | undefined,
): { isOnSite: boolean; text: string } | null {
  const nearest = site && findNearestSite([site], fix);
  if (!nearest) return null;
  const metres = Math.round(nearest.metres);
  if (metres <= SITE_RADIUS_METRES) return { isOnSite: true, text: i18n.t("gps.onSite") };
  const text =
    metres < 1000
      ? i18n.t("gps.metresFromSite", { distance: metres })
      : i18n.t("gps.kilometresFromSite", { distance: formatNumber(metres / 1000, 1) });
  return { isOnSite: false, text };
}
