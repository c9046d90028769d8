import { writeGpx } from '@bendline/core/gpx/gpx-writer';
import dayjs from 'dayjs';
import Eye from 'lucide-react-native/icons/eye';
import { useServices } from '../../app-shell/runtime-context';
import { requestConfirmation } from '../../components/confirmation';
import { showErrorToast } from '../../components/toast';
import type { RideDetail } from '../rides/use-ride';

type ExportedRide = Pick<RideDetail, 'title' | 'segments' | 'startedAt'>;

export function useExportGpx(): (ride: ExportedRide) => void {
  const { share } = useServices();

  async function confirmAndExport({ title, segments, startedAt }: ExportedRide) {
    const isConfirmed = await requestConfirmation({
      icon: Eye,
      title: 'Export the whole ride?',
      message:
        'The start and finish are not hidden in a GPX file. Anyone who gets it sees where you set off, where you stopped and when.',
      confirmLabel: 'Export',
    });
    if (!isConfirmed) return;
    const name = `bendline-${dayjs(startedAt).format('YYYY-MM-DD-HHmm')}.gpx`;
    await share.shareTextFile({ name, mimeType: 'application/gpx+xml', text: writeGpx(title, segments) });
  }

  return (ride) => void confirmAndExport(ride).catch(showErrorToast);
}
