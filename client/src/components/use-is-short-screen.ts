import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 700;

export function useIsShortScreen(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < MIN_REGULAR_HEIGHT;
}
