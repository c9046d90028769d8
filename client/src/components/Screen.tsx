import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const GUTTER = 16;

/** The root of every screen. It shrinks above the keyboard; Android draws edge to edge, so it pads there too. */
export function Screen({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <View className="flex-1 bg-page">{children}</View>
    </KeyboardAvoidingView>
  );
}

export function ScreenScrollView({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, gap: GUTTER, padding: GUTTER, paddingBottom: GUTTER + bottom }}
    >
      {children}
    </ScrollView>
  );
}

/** Actions that stay visible below the scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="gap-2 border-t border-border bg-page px-4 pt-3"
      style={{ paddingBottom: Math.max(12, bottom) }}
    >
      {children}
    </View>
  );
}
