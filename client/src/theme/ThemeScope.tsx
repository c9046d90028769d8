import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { useSettings } from '../features/settings/settings-store';
import { createThemeColors, type ColorScheme } from './colors';
import { ThemeContext } from './theme-context';

interface ThemeScopeProps {
  /** Overrides the rider's setting, for content that is always dark such as the photo gallery. */
  scheme?: ColorScheme;
  className?: string;
  children: ReactNode;
}

function usePreferredScheme(): ColorScheme {
  const setting = useSettings((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return setting === 'system' ? systemScheme : setting;
}

/** Provides the theme as context and as NativeWind variables. A `Modal` needs a scope of its own. */
export function ThemeScope({ scheme: fixedScheme, className = 'flex-1', children }: ThemeScopeProps) {
  const preferredScheme = usePreferredScheme();
  const scheme = fixedScheme ?? preferredScheme;
  const accentHex = useSettings((settings) => settings.accentHex);
  const theme = useMemo(
    () => ({ scheme, colors: createThemeColors(scheme, accentHex) }),
    [scheme, accentHex],
  );
  const variables = useMemo(() => vars(theme.colors), [theme]);

  return (
    <ThemeContext value={theme}>
      <View style={variables} className={className}>
        {children}
      </View>
    </ThemeContext>
  );
}
