import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** Reports the current connection state and every change. Returns the unsubscribe function. */
export type ConnectionWatcher = (onChange: (isOnline: boolean) => void) => () => void;

export const watchConnection: ConnectionWatcher = (onChange) => {
  // An unknown state counts as online, so that it never disables an action.
  const reportState = (state: NetworkState): void => onChange(state.isConnected !== false);

  void getNetworkStateAsync().then(reportState);
  const subscription = addNetworkStateListener(reportState);
  return () => subscription.remove();
};
