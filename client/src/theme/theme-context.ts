import { createRequiredContext } from '../app-shell/required-context';
import type { ColorScheme, ThemeColors } from './colors';

export const [ThemeContext, useTheme] = createRequiredContext<{ scheme: ColorScheme; colors: ThemeColors }>(
  'ThemeContext',
);
