import { LIMITS } from '@bendline/core/limits';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { showToast } from '../../../components/toast';
import { useImagePicker } from '../../../components/use-image-picker';
import { useRecorder, useRecorderState, useRideState } from '../recorder-context';
import { useExclusiveAction } from '../use-exclusive-action';
import { useRideActions } from '../use-ride-actions';
import { RideControl } from './RideControl';
import { RIDING_SPEED_MPS } from './riding-speed';

/** Keeps its last value while the speed is unknown, so the controls stay guarded in a tunnel. */
function useIsAboveHoldThreshold(): boolean {
  const isAbove = useRecorderState(({ speedMps }) =>
    speedMps === null ? null : speedMps > RIDING_SPEED_MPS,
  );
  const [wasAbove, setWasAbove] = useState(false);
  if (isAbove !== null && isAbove !== wasAbove) setWasAbove(isAbove);
  return isAbove ?? wasAbove;
}

function PhotoControl() {
  const recorder = useRecorder();
  const { takePhoto } = useImagePicker();
  const addPhoto = useExclusiveAction('add-camera-photo', async () => {
    if (!(await recorder.preparePhoto()))
      return showToast(`A ride holds ${LIMITS.photosPerRide} photos, and this one is full.`);
    const image = await takePhoto();
    await recorder.addCameraPhoto(image);
    if (image) showToast('Photo added to your ride.');
  });

  return <RideControl label="Photo" icon={Camera} onActivate={addPhoto} />;
}

/** The buttons for the ride's state, to be laid out in a row. A new ride starts with `bikeId`. */
export function RideControls({ bikeId }: { bikeId: string | null }) {
  const rideState = useRideState();
  const requiresHold = useIsAboveHoldThreshold();
  const { startRide, pauseRide, resumeRide, finishRide } = useRideActions(bikeId);

  if (rideState === null) return <RideControl label="Start" icon={Play} isPrimary onActivate={startRide} />;
  if (rideState === 'finished')
    return (
      <RideControl
        label="Review ride"
        icon={Flag}
        isPrimary
        onActivate={() => router.navigate('/ride-summary')}
      />
    );
  return (
    <>
      <PhotoControl />
      {rideState === 'recording' ? (
        <RideControl
          label="Pause"
          icon={Pause}
          isPrimary
          requiresHold={requiresHold}
          onActivate={pauseRide}
        />
      ) : (
        <RideControl label="Resume" icon={Play} isPrimary onActivate={resumeRide} />
      )}
      <RideControl label="Finish" icon={Flag} requiresHold={requiresHold} onActivate={finishRide} />
    </>
  );
}
