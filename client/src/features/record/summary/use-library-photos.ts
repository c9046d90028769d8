import { useState } from 'react';
import { useImagePicker } from '../../../components/use-image-picker';
import { useRecorder } from '../recorder-context';
import { useExclusiveAction } from '../use-exclusive-action';

/** Adds up to `maxCount` library photos to the unsaved ride. */
export function useLibraryPhotos(maxCount: number) {
  const recorder = useRecorder();
  const { pickImages } = useImagePicker();
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);

  const addPhotos = useExclusiveAction('add-library-photos', async () => {
    setIsAddingPhotos(true);
    try {
      await recorder.addLibraryPhotos(await pickImages(maxCount));
    } finally {
      setIsAddingPhotos(false);
    }
  });

  return { addPhotos, isAddingPhotos };
}
