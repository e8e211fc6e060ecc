export const Accuracy = { Highest: 5 };
export const locationPermission = { granted: true };
export const watchers = new Set();

export function resetLocation() {
  locationPermission.granted = true;
  watchers.clear();
}

export async function requestForegroundPermissionsAsync() {
  return locationPermission;
}

export async function watchPositionAsync(_options, callback) {
  watchers.add(callback);
  return { remove: () => watchers.delete(callback) };
}

export function emitPosition(coords, timestamp = Date.now()) {
  for (const callback of [...watchers]) {
    callback({ coords: { latitude: 53.48, longitude: -2.25, ...coords }, timestamp });
  }
}
