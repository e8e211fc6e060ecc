import type { SiteOutput } from "~/lib/api/generated";
import { formatCoordinates } from "~/lib/format/gps";
import { optionalLineSchema } from "~/lib/input-schemas";

type Coordinates = Pick<SiteOutput, "lat" | "lng">;

// Decimal points only, as map apps copy them: a decimal comma could be read as the separator.
const PAIR_PATTERN = /^\(?([+-]?\d+\.\d+)\s*[,;\s]\s*([+-]?\d+\.\d+)\)?$/;

function parseCoordinates(text: string): Coordinates {
  const match = PAIR_PATTERN.exec(text);
  return text === ""
    ? { lat: null, lng: null }
    : { lat: Number(match?.[1]), lng: Number(match?.[2]) };
}

/** "53.4794, -2.2571", or empty text for none. */
export const coordinatesSchema = optionalLineSchema
  .transform(parseCoordinates)
  .refine(
    ({ lat, lng }) => Math.abs(lat ?? 0) <= 90 && Math.abs(lng ?? 0) <= 180,
    "invalid_coordinates",
  );

/** Empty for a site without coordinates. */
export function formatSiteCoordinates({ lat, lng }: Coordinates): string {
  return lat === null || lng === null ? "" : formatCoordinates({ lat, lng });
}
