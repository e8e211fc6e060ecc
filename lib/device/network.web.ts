/** NetInfo is not used here: where `navigator.connection` exists, it ignores these events. */
export function watchConnectivity(
  _apiUrl: string,
  listener: (isOnline: boolean) => void,
): () => void {
  const reportStatus = (): void => listener(navigator.onLine);
  window.addEventListener("online", reportStatus);
  window.addEventListener("offline", reportStatus);
  reportStatus();
  return () => {
    window.removeEventListener("online", reportStatus);
    window.removeEventListener("offline", reportStatus);
  };
}
