import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { IconLabel } from '../../components/IconLabel';
import type { SyncStatus } from './use-sync-status';

const LABELS = {
  local: { icon: Clock, label: 'Waiting to upload', color: 'warning' },
  uploading: { icon: CloudUpload, label: 'Uploading', color: 'accentText' },
  failed: { icon: CloudAlert, label: 'Upload failed', color: 'danger' },
  synced: { icon: CloudCheck, label: 'Synced', color: 'muted' },
} as const;

export function SyncStatusLabel({ status }: { status: SyncStatus | undefined }) {
  return status && <IconLabel {...LABELS[status.state]} />;
}
