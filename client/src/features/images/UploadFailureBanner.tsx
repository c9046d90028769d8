import { Banner } from '../../components/Banner';
import { formatCount } from '../../format/measurements';
import type { ImageUploads } from './use-image-uploads';

export function UploadFailureBanner({ uploads }: { uploads: ImageUploads }) {
  const messages = uploads.images.flatMap(({ upload }) =>
    upload.status === 'failed' ? [upload.message] : [],
  );
  const [firstMessage] = messages;
  if (firstMessage === undefined) return null;

  return (
    <Banner
      tone="danger"
      title={`${formatCount(messages.length, 'photo')} didn't upload`}
      message={firstMessage}
      action={{ label: 'Retry', onPress: uploads.retryFailedUploads }}
    />
  );
}
