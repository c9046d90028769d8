import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { getErrorMessage } from '../../api/api-error';
import { useRuntime } from '../../app-shell/runtime-context';
import type { PickedImage } from '../../services/image-picker';

type UploadState =
  { status: 'uploading'; fraction: number } | { status: 'failed'; message: string } | { status: 'uploaded' };

export interface FormImage {
  id: string;
  /** An API path, or the local URI of an image picked in this form. */
  url: string;
  upload: UploadState;
}

export type ImageUploads = ReturnType<typeof useImageUploads>;

/** The images of a form. Each picked image starts uploading at once. */
export function useImageUploads(savedImages: Omit<FormImage, 'upload'>[]) {
  const { api, services } = useRuntime();
  const [initialImages] = useState(() =>
    savedImages.map(({ id, url }): FormImage => ({ id, url, upload: { status: 'uploaded' } })),
  );
  const [images, setImages] = useState(initialImages);
  const uploadPromises = useRef(new Map<string, Promise<unknown>>());

  function setUploadState(imageId: string, upload: UploadState) {
    setImages((current) => current.map((image) => (image.id === imageId ? { ...image, upload } : image)));
  }

  const { mutateAsync: uploadImage } = useMutation({
    mutationFn: async ({ id, url }: FormImage) =>
      api.uploadImage({
        body: { id },
        file: await services.files.createJpegUploadPart(url),
        onUploadProgress: (fraction) => setUploadState(id, { status: 'uploading', fraction }),
      }),
  });

  function startUpload(image: FormImage) {
    setUploadState(image.id, { status: 'uploading', fraction: 0 });
    const promise = uploadImage(image);
    uploadPromises.current.set(image.id, promise);
    promise.then(
      () => setUploadState(image.id, { status: 'uploaded' }),
      (error: unknown) => setUploadState(image.id, { status: 'failed', message: getErrorMessage(error) }),
    );
  }

  function addImages(pickedImages: PickedImage[]) {
    const addedImages = pickedImages.map(({ uri }): FormImage => ({
      id: randomUUID(),
      url: uri,
      upload: { status: 'uploading', fraction: 0 },
    }));
    setImages((current) => [...current, ...addedImages]);
    addedImages.forEach(startUpload);
  }

  function removeImage(imageId: string) {
    uploadPromises.current.delete(imageId);
    setImages((current) => current.filter((image) => image.id !== imageId));
  }

  function retryFailedUploads() {
    images.filter((image) => image.upload.status === 'failed').forEach(startUpload);
  }

  /** Resolves to the image ids once the server has every image. Rejects if an upload fails. */
  async function finishUploads(): Promise<string[]> {
    retryFailedUploads();
    await Promise.all(uploadPromises.current.values());
    return images.map((image) => image.id);
  }

  const hasChanges =
    images.length !== initialImages.length || images.some(({ id }, index) => id !== initialImages[index]?.id);

  return { images, hasChanges, addImages, removeImage, retryFailedUploads, finishUploads };
}
