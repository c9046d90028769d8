import WifiOff from 'lucide-react-native/icons/wifi-off';
import { getErrorMessage } from '../../api/api-error';
import { useIsOnline } from '../../api/use-is-online';
import type { PagedQuery } from '../../api/use-paged-query';
import { Banner } from '../../components/Banner';

/** Explains why the posts on screen may be out of date. */
export function FeedStatusBanner({ query, onRetry }: { query: PagedQuery<unknown>; onRetry: () => void }) {
  const isOnline = useIsOnline();

  if (!isOnline) {
    const message = query.data?.length
      ? 'Showing posts saved on this phone.'
      : 'Posts load when you reconnect.';
    return <Banner icon={WifiOff} title="Offline" message={message} isFullWidth />;
  }
  if (!query.isRefetchError || query.isFetching) return null;
  return (
    <Banner
      tone="warning"
      title="Couldn't refresh"
      message={getErrorMessage(query.error)}
      action={{ label: 'Retry', onPress: onRetry }}
      isFullWidth
    />
  );
}
