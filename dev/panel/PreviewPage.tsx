import { useSettings } from '@bendline/client/src/features/settings/settings-store';
import { FONT_ASSETS } from '@bendline/client/src/theme/fonts';
import { ThemeScope } from '@bendline/client/src/theme/ThemeScope';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { FramedPhone } from '../device/framed-phone';
import { Panel } from './Panel';
import { PhoneFrame } from './PhoneFrame';
import { useStoredValue } from './use-stored-value';

const MIN_WIDE_WINDOW_PX = 840;

const queryClient = new QueryClient({
  // The gateway is on loopback, so it answers when the computer is offline.
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

export function PreviewPage() {
  useFonts(FONT_ASSETS);
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_PX;
  const [phone, setPhone] = useState<FramedPhone>();
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  // The page takes the theme and accent that the rider chooses in the app.
  const storedSettings = useStoredValue(useSettings.persist.getOptions().name ?? '');
  useEffect(() => void useSettings.persist.rehydrate(), [storedSettings]);

  return (
    <QueryClientProvider client={queryClient}>
      <ThemeScope
        className={`flex-1 flex-row items-center justify-center bg-page ${isWide ? 'gap-8 pl-6' : ''}`}
      >
        <PhoneFrame
          phone={phone}
          onPhoneLoad={setPhone}
          onOpenPanel={isWide ? undefined : () => setIsPanelOpen(true)}
        />
        {isWide && <View className="h-full max-w-[820px] flex-1">{phone && <Panel phone={phone} />}</View>}
        {!isWide && isPanelOpen && phone && (
          <View className="absolute inset-0 bg-page">
            <Panel phone={phone} onClose={() => setIsPanelOpen(false)} />
          </View>
        )}
      </ThemeScope>
    </QueryClientProvider>
  );
}
