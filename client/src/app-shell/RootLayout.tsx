import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ConfirmationHost } from '../components/confirmation';
import { ToastHost } from '../components/toast';
import { useSession, ViewerIdContext } from '../features/auth/session-context';
import { usePendingPostLink } from '../features/feed/use-pending-post-link';
import { useTheme } from '../theme/theme-context';
import { ThemeScope } from '../theme/ThemeScope';

function RootNavigator() {
  const session = useSession();
  const isSignedIn = session?.isNew === false;
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  usePendingPostLink(isSignedIn);
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors.page]);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={session === null}>
          <Stack.Screen name="(auth)/welcome" />
        </Stack.Protected>
        <Stack.Protected guard={session?.isNew === true}>
          <Stack.Screen name="(auth)/profile-setup" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}

export function RootLayout() {
  // Provided above the sheet portal. It is empty, not null, because a sheet renders once more after sign-out.
  const viewerId = useSession()?.userId ?? '';

  return (
    <GestureHandlerRootView>
      <ThemeScope className="flex-1 bg-page">
        <ViewerIdContext value={viewerId}>
          <BottomSheetModalProvider>
            <RootNavigator />
          </BottomSheetModalProvider>
        </ViewerIdContext>
        <ConfirmationHost />
        <ToastHost />
      </ThemeScope>
    </GestureHandlerRootView>
  );
}
