import type { SiteOutput } from "~/lib/api/generated";

const EARTH_RADIUS_METRES = 6_371_000;

interface Position {
  lat: number;
  lng: number;
}

function computeDistanceMetres(from: Position, to: Position): number {
  const convertToRadians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Undefined when no site has coordinates. */
export function findNearestSite(
  sites: SiteOutput[],
  position: Position,
): { name: string; metres: number } | undefined {
  return sites
    .flatMap(({ name, lat, lng }) =>
      lat == null || lng == null
        ? []
        : { name, metres: computeDistanceMetres(position, { lat, lng }) },
    )
    .sort((first, second) => first.metres - second.metres)[0];
}
