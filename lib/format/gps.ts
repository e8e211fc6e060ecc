import type { GpsFix } from "~/lib/forms/value-rules";
import { i18n } from "~/lib/i18n";

import { formatTime } from "./dates";
import { joinDetails } from "./text";

/** Five decimals resolve about one metre. */
export function formatCoordinates({ lat, lng }: Pick<GpsFix, "lat" | "lng">): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function describeFix({ accuracyM, at }: GpsFix): string {
  return joinDetails(i18n.t("gps.accuracy", { metres: Math.ceil(accuracyM) }), formatTime(at));
}
