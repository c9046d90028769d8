import type { Segments } from '@bendline/core/geo/coordinate';
import type { RideListItem } from '@bendline/core/schemas/ride';
import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { navigateBack } from '../../../app-shell/navigation';
import { useRuntime } from '../../../app-shell/runtime-context';
import { ActionMenu } from '../../../components/ActionMenu';
import { requestConfirmation } from '../../../components/confirmation';
import { IconButton } from '../../../components/IconButton';
import { showErrorToast, showToast } from '../../../components/toast';
import { formatCount } from '../../../format/measurements';
import { useViewerId } from '../../auth/session-context';
import { useExportGpx } from '../../gpx/use-export-gpx';

interface RideActionsProps {
  ride: RideListItem;
  /** Undefined until the track has loaded. */
  segments?: Segments;
}

/** The header buttons of Ride Detail. */
export function RideActions({ ride, segments = [] }: RideActionsProps) {
  const { rideStore } = useRuntime();
  const accountId = useViewerId();
  const exportGpx = useExportGpx();
  const exportAction = {
    label: 'Export GPX',
    icon: FileDown,
    onPress: () => exportGpx({ ...ride, segments }),
  };

  async function confirmAndDeleteRide() {
    const photos = ride.photoCount > 0 ? `, its ${formatCount(ride.photoCount, 'photo')}` : '';
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: 'Delete this ride?',
      message: `Its route${photos} and any posts of it, with their likes and comments, will be deleted for good.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps the screen from showing its not-found state.
    navigateBack();
    await rideStore.deleteRide(accountId, ride.id);
    showToast('Ride deleted');
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label="Edit ride"
        onPress={() => router.push(`/edit-ride?rideId=${ride.id}`)}
      />
      <ActionMenu
        title="Ride options"
        actions={[
          ...(segments.length > 0 ? [exportAction] : []),
          {
            label: 'Delete ride',
            icon: Trash,
            isDestructive: true,
            onPress: () => void confirmAndDeleteRide().catch(showErrorToast),
          },
        ]}
      />
    </>
  );
}
