import NetInfo from "@react-native-community/netinfo";

/** Reports connectivity, which is only a hint: requests are attempted either way. */
export function watchConnectivity(
  apiUrl: string,
  listener: (isOnline: boolean) => void,
): () => void {
  // By default NetInfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.status === 200,
  });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
