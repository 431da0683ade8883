import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const isAppInFront = () => AppState.currentState !== 'background';

/** Calls `listener` when the app leaves or returns, until the returned function is called. */
export function watchAppInFront(listener) {
  let wasInFront = isAppInFront();
  const subscription = AppState.addEventListener('change', () => {
    if (wasInFront === isAppInFront()) return;
    wasInFront = !wasInFront;
    listener(wasInFront);
  });
  return () => subscription.remove();
}

export const useAppInFront = () => useSyncExternalStore(watchAppInFront, isAppInFront);
