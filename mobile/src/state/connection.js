import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

/** `offline`: the device has no network. `liveLost`: it has, but the live connection is down. */
export const useConnection = create(() => ({ offline: false, liveLost: false }));

export const useIsOffline = () => useConnection((connection) => connection.offline);
export const setLiveLost = (liveLost) => useConnection.setState({ liveLost });

/** Follows the device's network until the returned function is called. */
export function watchNetwork() {
  // Left on, the reachability check polls Google from iPhones.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    useConnection.setState({ offline: isConnected === false }),
  );
}
