import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { IconDisc } from '../../components/Icon';
import { DistanceStat, ElapsedTimeStat } from './live/LiveStats';
import { useRideActions } from './use-ride-actions';

export function RecoveryDialog() {
  const { resumeRide, finishRide } = useRideActions();
  const [isOpen, setIsOpen] = useState(true);

  function resumeOnRecordScreen() {
    // Closed first, because iOS cannot present a permission explanation over another modal.
    setIsOpen(false);
    router.navigate('/record');
    resumeRide();
  }

  if (!isOpen) return null;
  return (
    <Dialog
      title="Your ride is safe"
      message="Recording was interrupted. Pick up from here, or finish the ride where it stopped."
      illustration={<IconDisc icon={ShieldCheck} size={64} />}
      onDismiss={() => setIsOpen(false)}
    >
      <View className="mb-2 flex-row rounded-panel border border-border bg-card py-3">
        <DistanceStat isLarge className="flex-1 items-center" />
        <ElapsedTimeStat isLarge className="flex-1 items-center" />
      </View>
      <Button label="Resume" onPress={resumeOnRecordScreen} className="h-16" />
      <Button label="Finish" variant="secondary" onPress={finishRide} className="h-16" />
    </Dialog>
  );
}
