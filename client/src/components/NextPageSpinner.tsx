import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/theme-context';

export function NextPageSpinner() {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading more" color={colors.accentLine} className="py-6" />;
}
