import { Button } from '@bendline/client/src/components/Button';
import { IconDisc } from '@bendline/client/src/components/Icon';
import { Text } from '@bendline/client/src/components/Text';
import { ThemeScope } from '@bendline/client/src/theme/ThemeScope';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Motorbike from 'lucide-react-native/icons/motorbike';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { drawLandscape, findPictureIndex } from '../demo/pictures/landscape';
import { createSvgDataUrl } from '../demo/pictures/svg';
import type { FramedPhone } from '../device/framed-phone';
import { useDeviceTime } from './use-device-time';

function Wallpaper({ phone, children }: { phone: FramedPhone; children: ReactNode }) {
  const { time, date } = useDeviceTime(phone);
  const [imageUrl] = useState(() => createSvgDataUrl(drawLandscape(findPictureIndex('lake', 'dusk', 0))));

  return (
    <ThemeScope scheme="dark" className="absolute inset-0 gap-4 bg-page px-4 pb-8 pt-10">
      <img
        alt=""
        src={imageUrl}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          opacity: 0.7,
        }}
      />
      <View className="flex-1 items-center">
        <Text variant="bodyStrong">{date}</Text>
        <Text variant="numericHuge">{time}</Text>
      </View>
      {children}
    </ThemeScope>
  );
}

/** Covers the app with the lock screen, or with the home screen after the app was killed. */
export function SystemScreen({ phone }: { phone: FramedPhone }) {
  const { isScreenLocked, isAppClosed, isBackgroundTaskRunning } = useStore(phone.deviceStore);
  if (!isScreenLocked && !isAppClosed) return null;

  return (
    <Wallpaper phone={phone}>
      {isBackgroundTaskRunning && (
        <View role="status" className="flex-row items-center gap-3 rounded-card bg-translucent p-4">
          <IconDisc icon={Motorbike} />
          <View>
            <Text variant="caption">Bendline</Text>
            <Text variant="bodyStrong">Ride in progress</Text>
          </View>
        </View>
      )}
      {isScreenLocked ? (
        <Button
          label="Unlock"
          icon={LockOpen}
          variant="secondary"
          onPress={() => phone.deviceStore.setState({ isScreenLocked: false })}
        />
      ) : (
        <Button label="Open Bendline" onPress={phone.restartApp} />
      )}
    </Wallpaper>
  );
}
