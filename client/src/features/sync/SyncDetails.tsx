import { View } from 'react-native';
import { useStore } from 'zustand';
import { useIsOnline } from '../../api/use-is-online';
import { useRuntime } from '../../app-shell/runtime-context';
import { Banner } from '../../components/Banner';
import { ProgressBar } from '../../components/ProgressBar';
import { showToast } from '../../components/toast';
import type { SyncStatus } from './use-sync-status';

function UploadProgressBar() {
  const fraction = useStore(useRuntime().uploadQueue.progress, (progress) => progress.fraction);
  return <ProgressBar label="Upload progress" fraction={fraction} />;
}

function UploadFailure({ rideId, message }: { rideId: string; message: string }) {
  const { uploadQueue } = useRuntime();
  const isOnline = useIsOnline();

  function retryUpload() {
    if (!isOnline) showToast("This ride will upload when you're back online.");
    void uploadQueue.retryJobs(rideId);
  }

  return <Banner tone="danger" message={message} action={{ label: 'Retry', onPress: retryUpload }} />;
}

interface SyncDetailsProps {
  rideId: string;
  status: SyncStatus | undefined;
  className?: string;
}

/** The progress of an upload, or the reason for its failure with Retry. Nothing in any other state. */
export function SyncDetails({ rideId, status, className }: SyncDetailsProps) {
  if (status?.state !== 'uploading' && status?.state !== 'failed') return null;
  return (
    <View className={className}>
      {status.errorMessage === null ? (
        <UploadProgressBar />
      ) : (
        <UploadFailure rideId={rideId} message={status.errorMessage} />
      )}
    </View>
  );
}
