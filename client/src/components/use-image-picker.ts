import CameraOff from 'lucide-react-native/icons/camera-off';
import { useServices } from '../app-shell/runtime-context';
import { formatCount } from '../format/measurements';
import type { PickedImage, PickResult } from '../services/image-picker';
import { requestConfirmation } from './confirmation';
import { showToast } from './toast';

/** The camera and photo library. A denial or failure is explained to the rider and yields no images. */
export function useImagePicker() {
  const { imagePicker, system, crashReporter } = useServices();

  async function explainDenial(permissionName: string) {
    const shouldOpenSettings = await requestConfirmation({
      icon: CameraOff,
      title: `${permissionName} access is off`,
      message: `Bendline needs ${permissionName.toLowerCase()} access to add photos. You can allow it in your phone's settings.`,
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await system.openSettings();
  }

  async function collectImages(
    pendingResult: Promise<PickResult>,
    permissionName: string,
  ): Promise<PickedImage[]> {
    try {
      const result = await pendingResult;
      if (!result.isDenied) return result.images;
      await explainDenial(permissionName);
    } catch (error) {
      crashReporter.reportError(error, 'pick-image');
      showToast("That photo couldn't be read. Choose a JPEG or PNG.");
    }
    return [];
  }

  return {
    takePhoto: async (): Promise<PickedImage | undefined> =>
      (await collectImages(imagePicker.takePhoto(), 'Camera'))[0],
    pickImages: async (maxCount: number): Promise<PickedImage[]> => {
      const images = await collectImages(imagePicker.pickImages(maxCount), 'Photo library');
      // Older Android pickers ignore the selection limit.
      if (images.length > maxCount)
        showToast(`There is room for ${formatCount(maxCount, 'more photo')}, so the rest were left out.`);
      return images.slice(0, maxCount);
    },
  };
}
