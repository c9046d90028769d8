import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { requestConfirmation } from '../../components/confirmation';
import { IconLabel } from '../../components/IconLabel';
import { RouteThumbnail } from '../../components/route/RouteThumbnail';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { usePendingPosts, type PendingPost } from '../sync/use-pending-posts';

const STATES = {
  waiting: { label: 'Waiting to post', icon: Clock, color: 'muted' },
  uploading: { label: 'Posting…', icon: CloudUpload, color: 'accentText' },
  failed: { label: "Couldn't post", icon: CircleAlert, color: 'danger' },
} as const;

async function cancelPost(post: PendingPost) {
  const isConfirmed = await requestConfirmation({
    title: 'Cancel this post?',
    message: 'The caption is discarded. The ride and its photos stay in your Rides.',
    confirmLabel: 'Cancel post',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
  if (isConfirmed) await post.cancel();
}

function PendingPostCard({ post }: { post: PendingPost }) {
  return (
    <Card role="group" aria-label="Unpublished post" className="mb-4 gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <RouteThumbnail
          route={post.ride?.thumbnailRoute ?? []}
          strokeWidth={8}
          className="h-14 w-14 rounded-control border border-border bg-page p-1"
        />
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong" numberOfLines={1}>
            {post.caption || (post.ride?.title ?? 'Your ride')}
          </Text>
          <View aria-live="polite">
            <IconLabel variant="smallStrong" {...STATES[post.state]} />
          </View>
        </View>
        <Button
          label="Cancel"
          variant="secondary"
          size="pill"
          onPress={() => void cancelPost(post).catch(showErrorToast)}
        />
      </View>
      {post.state === 'failed' && (
        <View className="flex-row items-center gap-3 border-t border-border pl-1 pt-3">
          <Text variant="small" color="muted" className="flex-1">
            {post.errorMessage}
          </Text>
          <Button label="Retry" size="pill" className="min-w-[76px]" onPress={post.retry} />
        </View>
      )}
    </Card>
  );
}

/** Omits `publishedPosts`, because a post can reach the feed before the upload queue is read again. */
export function PendingPosts({ publishedPosts = [] }: { publishedPosts?: readonly { id: string }[] }) {
  return usePendingPosts()
    .filter((post) => !publishedPosts.some(({ id }) => id === post.id))
    .map((post) => <PendingPostCard key={post.id} post={post} />);
}
