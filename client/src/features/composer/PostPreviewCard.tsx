import type { PostPreview } from '@bendline/core/schemas/post';
import Motorbike from 'lucide-react-native/icons/motorbike';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { formatDistance, joinMeasurement } from '../../format/measurements';
import { PostMap } from '../feed/PostMap';
import { PostStats } from '../feed/PostStats';
import { usePostSegments } from '../feed/use-post-segments';
import { useBikeName } from '../rides/use-bike-name';
import type { RideDetail } from '../rides/use-ride';
import { useUnits } from '../settings/settings-store';
import { listPinnablePhotos } from './preview-pins';
import { usePostPreview } from './use-post-preview';

interface PostPreviewCardProps {
  ride: RideDetail;
  photoIds: readonly string[];
  hideEnds: boolean;
  onHideEndsChange: (hideEnds: boolean) => void;
}

interface PreviewContentProps extends Pick<PostPreviewCardProps, 'ride' | 'photoIds'> {
  preview: PostPreview;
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

function PreviewContent({ preview, ride, photoIds }: PreviewContentProps) {
  const segments = usePostSegments(preview);
  const bikeName = useBikeName(ride.bikeId);
  const units = useUnits();
  const rideDistance = formatDistance(ride.distanceM, units);
  const hasPhotos = photoIds.length > 0;
  const pinnablePhotos = useMemo(
    () => (hasPhotos ? listPinnablePhotos(ride.photos, segments) : []),
    [hasPhotos, ride.photos, segments],
  );

  return (
    <>
      <PostMap
        segments={segments}
        distanceM={preview.distanceM}
        photos={pinnablePhotos.filter(({ id }) => photoIds.includes(id))}
        className="h-52 border-y border-border"
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-3">
        <PostStats stats={preview} />
        {bikeName !== undefined && <Pill icon={Motorbike} label={bikeName} />}
        {rideDistance.value !== formatDistance(preview.distanceM, units).value && (
          <Text variant="small" color="muted" className="w-full">
            You rode {joinMeasurement(rideDistance)}. Only the visible part counts here.
          </Text>
        )}
      </View>
    </>
  );
}

export function PostPreviewCard({ ride, photoIds, hideEnds, onHideEndsChange }: PostPreviewCardProps) {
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
          <PreviewContent preview={preview} ride={ride} photoIds={photoIds} />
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
