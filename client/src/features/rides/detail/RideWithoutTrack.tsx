import type { RideListItem } from '@bendline/core/schemas/ride';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { getErrorMessage } from '../../../api/api-error';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ContourBackground } from '../../../components/route/ContourBackground';
import { RouteThumbnail } from '../../../components/route/RouteThumbnail';
import { ScreenScrollView } from '../../../components/Screen';
import { RideStats } from '../RideStats';
import { RideHeading } from './RideHeading';
import { RideNote } from './RideNote';

interface RideWithoutTrackProps {
  ride: RideListItem;
  error: unknown;
  onRetry: () => void;
}

/** What the phone knows of a ride whose track is neither cached nor downloadable. */
export function RideWithoutTrack({ ride, error, onRetry }: RideWithoutTrackProps) {
  return (
    <ScreenScrollView>
      <RideHeading ride={ride} />
      <Banner
        icon={CloudDownload}
        title="Map and photos didn't load"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', onPress: onRetry }}
      />
      <Card>
        <ContourBackground seed={ride.distanceM} />
        <RouteThumbnail route={ride.thumbnailRoute} strokeWidth={2.25} className="h-56 p-4" />
      </Card>
      <RideStats ride={ride} />
      <RideNote note={ride.note} />
    </ScreenScrollView>
  );
}
