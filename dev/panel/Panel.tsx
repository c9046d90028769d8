import { IconButton } from '@bendline/client/src/components/IconButton';
import { Pill } from '@bendline/client/src/components/Pill';
import { Wordmark } from '@bendline/client/src/components/Wordmark';
import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import type { FramedPhone } from '../device/framed-phone';
import { PermissionsSection, PhoneSection, ShareSection } from './DeviceSections';
import { GpsSection } from './GpsSection';
import { InboxSection } from './InboxSection';
import { RidersSection } from './RidersSection';

/** `onClose` is set on a narrow window, where the panel covers the app. */
export function Panel({ phone, onClose }: { phone: FramedPhone; onClose?: () => void }) {
  return (
    <View role="complementary" aria-label="Preview controls" className="my-auto max-h-full">
      <View className="flex-row items-center justify-between p-4">
        <Wordmark />
        {onClose ? (
          <IconButton icon={X} label="Close preview controls" onPress={onClose} />
        ) : (
          <Pill label="Preview on a simulated phone" />
        )}
      </View>
      <ScrollView contentContainerClassName="flex-row flex-wrap gap-4 px-4 pb-4">
        <View className="shrink grow basis-[340px] gap-4">
          <RidersSection phone={phone} onSignIn={onClose} />
          <GpsSection phone={phone} />
        </View>
        <View className="shrink grow basis-[340px] gap-4">
          <InboxSection />
          <PhoneSection phone={phone} />
          <PermissionsSection phone={phone} />
          <ShareSection phone={phone} />
        </View>
      </ScrollView>
    </View>
  );
}
