import { useNavigation } from 'expo-router';
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import type { ParamListBase } from 'expo-router/react-navigation';
import { useEffect } from 'react';

/** Calls `listener` on each press of this screen's tab. A tab stays mounted, so it never refetches on mount. */
export function useTabPress(listener: () => void) {
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  useEffect(() => navigation.addListener('tabPress', listener), [navigation, listener]);
}
