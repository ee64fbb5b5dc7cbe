import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

/** Whether the calling component is inside one of the five tabs, whose bar handles the bottom inset. */
export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}
