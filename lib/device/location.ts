import {
  Accuracy,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
} from "expo-location";

import type { LocationListener } from "./location-listener";

const MAX_FIRST_POSITION_AGE_MS = 5000;
const WATCH_OPTIONS = { accuracy: Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 };

/** Asks for access, then reports fresh positions until `signal` aborts. */
export async function watchLocation(
  listener: LocationListener,
  signal: AbortSignal,
): Promise<void> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (signal.aborted) return;
  if (!granted) return listener.onFailure("denied");
  let isFirst = true;

  function reportPosition({ coords, timestamp }: LocationObject): void {
    // A watch may begin with a cached position. The age of later ones is not checked, because the
    // device's clock can differ from the satellites'.
    const isCached = isFirst && Date.now() - timestamp > MAX_FIRST_POSITION_AGE_MS;
    isFirst = false;
    // iOS marks an invalid position with a negative accuracy.
    if (isCached || signal.aborted || coords.accuracy === null || coords.accuracy < 0) return;
    listener.onPosition({
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
    });
  }

  // Rejects when location is switched off and the user declines Android's offer to switch it on.
  const subscription = await watchPositionAsync(WATCH_OPTIONS, reportPosition);
  if (signal.aborted) return subscription.remove();
  signal.addEventListener("abort", () => subscription.remove());
  listener.onStart();
}
