import NetInfo from "@react-native-community/netinfo";

import type { NetworkMonitor } from "./types";

export const nativeNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // By default NetInfo tests reachability by polling a third party's server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // `isConnected` is null while unknown; requests are then worth trying.
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
