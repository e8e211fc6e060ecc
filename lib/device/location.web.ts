import type { LocationListener } from "./location-listener";

/** expo-location is not used here: its browser watch reports no errors, a denial included. */
export async function watchLocation(
  listener: LocationListener,
  signal: AbortSignal,
): Promise<void> {
  const watchId = navigator.geolocation.watchPosition(
    ({ coords }) =>
      listener.onPosition({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
      }),
    (error) => {
      // Other errors are transient, and the watch continues.
      if (error.code === error.PERMISSION_DENIED) listener.onFailure("denied");
    },
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  signal.addEventListener("abort", () => navigator.geolocation.clearWatch(watchId));
  listener.onStart();
}
