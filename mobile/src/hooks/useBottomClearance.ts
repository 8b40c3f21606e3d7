import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardShown } from './useKeyboardShown';

/** How much of the screen's foot the floating tab bar or the home bar covers. */
export function useBottomClearance(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return useKeyboardShown() ? 0 : (tabBarHeight ?? bottom);
}
