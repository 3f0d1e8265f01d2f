import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

/** NetInfo starts probing on first use, so a student who never backs up sends no probes. */
export function createNetwork(apiUrl) {
  // The default probe, and Android's own, ask Google: a school may block that and still reach us.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });

  return {
    /** Unknown reachability is not offline: the call is worth a try. */
    async isOffline() {
      const { isConnected } = await refresh();
      return isConnected === false;
    },

    onReconnect(listener) {
      let wasCutOff = false;
      return addEventListener(({ isInternetReachable }) => {
        if (isInternetReachable && wasCutOff) listener();
        wasCutOff = !isInternetReachable;
      });
    },
  };
}
