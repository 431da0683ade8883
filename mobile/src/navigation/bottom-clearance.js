import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/design/tokens';

export const UnderTabBar = createContext(false);

/** The padding that keeps a screen's last content clear of the home bar and the tab bar. */
export function useBottomClearance() {
  const edge = useSafeAreaInsets().bottom + space.sm;
  return use(UnderTabBar) ? edge + size.tabBar + space.md : edge;
}
