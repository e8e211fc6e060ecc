import { useTranslation } from "react-i18next";

import type { IconName } from "~/components/ui/icon";
import type { DeviceEventOutput, DeviceSource } from "~/lib/api/generated";
import { findNearestSite } from "~/lib/equipment/position";
import { formatCoordinates } from "~/lib/format/gps";
import { formatNumber } from "~/lib/format/numbers";
import { useSitesQuery } from "~/services/sites";

export const SOURCE_ICONS: Record<DeviceSource, IconName> = {
  rfid: "contactless-payment",
  beacon: "bluetooth",
  fleetGps: "crosshairs-gps",
};

export function getEventPosition({
  lat,
  lng,
}: DeviceEventOutput): { lat: number; lng: number } | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Returns a function that says where an event was: by the nearest site, or else by its device. */
export function useEventLocation(): (event: DeviceEventOutput) => string {
  const { t } = useTranslation();
  const sites = useSitesQuery().data ?? [];
  return (event) => {
    const position = getEventPosition(event);
    if (!position) return event.deviceId;
    const site = findNearestSite(sites, position);
    if (!site) return formatCoordinates(position);
    const metres = Math.round(site.metres);
    if (metres < 1000) return t("deviceEvents.metresFrom", { distance: metres, site: site.name });
    const distance = formatNumber(Math.round(metres / 100) / 10);
    return t("deviceEvents.kilometresFrom", { distance, site: site.name });
  };
}
