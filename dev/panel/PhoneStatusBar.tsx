import { Icon } from '@bendline/client/src/components/Icon';
import { Text } from '@bendline/client/src/components/Text';
import { Touchable } from '@bendline/client/src/components/Touchable';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Navigation from 'lucide-react-native/icons/navigation';
import Plane from 'lucide-react-native/icons/plane';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Wifi from 'lucide-react-native/icons/wifi';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { FramedPhone } from '../device/framed-phone';
import { useDeviceTime } from './use-device-time';

export function PhoneStatusBar({ phone, onOpenPanel }: { phone: FramedPhone; onOpenPanel?: () => void }) {
  const { isOffline, isRecording } = useStore(phone.deviceStore);
  const { time } = useDeviceTime(phone);

  return (
    <View className="flex-1 flex-row items-center px-7">
      <Text variant="smallStrong" className="flex-1">
        {time}
      </Text>
      {onOpenPanel ? (
        <Touchable
          aria-label="Open preview controls"
          onPress={onOpenPanel}
          className="h-full justify-center px-4"
        >
          <View className="flex-row items-center gap-1.5 rounded-full bg-accentTint px-3 py-1">
            <Icon icon={SlidersHorizontal} size={14} color="accentText" />
            <Text variant="captionStrong" color="accentText">
              Preview controls
            </Text>
          </View>
        </Touchable>
      ) : (
        <View className="h-4 w-4 rounded-full bg-black" />
      )}
      <View className="flex-1 flex-row items-center justify-end gap-1.5">
        {isRecording && <Icon icon={Navigation} size={12} isFilled />}
        <Icon icon={isOffline ? Plane : Wifi} size={16} />
        <Icon icon={BatteryFull} />
      </View>
    </View>
  );
}
