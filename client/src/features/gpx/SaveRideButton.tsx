import type { ImportedRide } from '@bendline/core/gpx/gpx-import';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useImportedRide } from './use-imported-ride';

export function SaveRideButton({ ride, name }: { ride: ImportedRide; name: string | null }) {
  const { savedRideId, isSaving, wasSavedNow, saveRide } = useImportedRide(ride, name);
  if (!savedRideId && !wasSavedNow)
    return <Button label="Save as ride" isLoading={isSaving} onPress={saveRide} />;
  // A ride that was saved and is gone again was dropped because the server already had the track.
  return (
    <Banner
      icon={CircleCheck}
      message={wasSavedNow && savedRideId ? 'Saved to your rides' : 'Already in your rides'}
      action={savedRideId ? { label: 'Open', onPress: () => router.push(`/ride/${savedRideId}`) } : undefined}
      className="min-h-[52px]"
    />
  );
}
