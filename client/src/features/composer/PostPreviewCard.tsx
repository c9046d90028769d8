import type { PostPreview } from '@bendline/core/schemas/post';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { PostMap } from '../feed/PostMap';
import { PostStats } from '../feed/PostStats';
import { usePostSegments } from '../feed/use-post-segments';
import type { RideDetail } from '../rides/use-ride';
import { usePostPreview } from './use-post-preview';

interface PostPreviewCardProps {
  ride: RideDetail;
  hideEnds: boolean;
  onHideEndsChange: (hideEnds: boolean) => void;
}

/** Not a control: the row that holds it has the switch role. */
function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const trackClass = isOn ? 'items-end border-accentBorder bg-accent' : 'items-start border-muted bg-page';
  return (
    <View className={`h-8 w-[52px] justify-center rounded-full border-2 px-1 ${trackClass}`}>
      <View className={`h-5 w-5 rounded-full ${isOn ? 'bg-onAccent' : 'bg-muted'}`} />
    </View>
  );
}

function PreviewContent({ preview }: { preview: PostPreview }) {
  const segments = usePostSegments(preview);
  return (
    <>
      <PostMap segments={segments} distanceM={preview.distanceM} className="h-52 border-y border-border" />
      <View className="px-4 py-3">
        <PostStats stats={preview} />
      </View>
    </>
  );
}

export function PostPreviewCard({ ride, hideEnds, onHideEndsChange }: PostPreviewCardProps) {
  const { preview, isApproximate } = usePostPreview(ride, hideEnds);

  return (
    <View className="gap-1.5">
      <Text role="heading" variant="smallStrong">
        What others will see
      </Text>
      <Card>
        <ListRow
          role="switch"
          aria-checked={hideEnds}
          label="Hide start and finish"
          description="Keeps where you park off the map."
          trailing={<SwitchIndicator isOn={hideEnds} />}
          onPress={() => onHideEndsChange(!hideEnds)}
        />
        {preview ? (
          <PreviewContent preview={preview} />
        ) : (
          <SkeletonGroup>
            <Skeleton className="h-52" />
            <Skeleton className="mx-4 my-3 h-12 w-44 rounded-small" />
          </SkeletonGroup>
        )}
      </Card>
      {isApproximate && (
        <Banner
          title="Approximate preview"
          message="The exact line and figures are worked out when the post goes up."
          className="mt-1.5"
        />
      )}
    </View>
  );
}
