import NetInfo from '@react-native-community/netinfo';

/** A phone is told its server's address. */
export const fixedServerUrl: string | undefined = undefined;

/** Reports each change between reaching that server and not. Returns what stops it. */
export function watchNetwork(serverUrl: string, onChange: (connected: boolean) => void): () => void {
  // Left alone, NetInfo polls a Google address, and calls a warehouse's network unreachable if it has no internet.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const connected = isConnected !== false && isInternetReachable !== false;
    if (connected !== wasConnected) onChange(connected);
    wasConnected = connected;
  });
}
