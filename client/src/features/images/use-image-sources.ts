import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import type { ListRowProps } from '../../components/ListRow';
import { useImagePicker } from '../../components/use-image-picker';
import type { PickedImage } from '../../services/image-picker';

/** Sheet actions for the library and the camera. `onPick` is not called if the rider cancels. */
export function useImageSources(maxCount: number, onPick: (images: PickedImage[]) => void) {
  const { pickImages, takePhoto } = useImagePicker();
  // Stays true while the picked images are scaled, which takes seconds after the picker closes.
  const [isPicking, setIsPicking] = useState(false);

  async function pickFromSource(source: 'library' | 'camera') {
    setIsPicking(true);
    const results = source === 'library' ? await pickImages(maxCount) : [await takePhoto()];
    setIsPicking(false);
    const images = results.filter((image) => image !== undefined);
    if (images.length > 0) onPick(images);
  }

  const actions: ListRowProps[] = [
    { label: 'Choose from library', icon: Images, onPress: () => void pickFromSource('library') },
    { label: 'Take a photo', icon: Camera, onPress: () => void pickFromSource('camera') },
  ];
  return { actions, isPicking };
}

export type ImageSources = ReturnType<typeof useImageSources>;
