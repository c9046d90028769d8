import type { GpxImport } from '@bendline/core/gpx/gpx-import';
import { computeBendStats } from '@bendline/core/route/bends';
import { createThumbnailRoute } from '@bendline/core/route/thumbnail';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { BendsPill } from '../../components/route/BendsPill';
import { ContourBackground } from '../../components/route/ContourBackground';
import { RouteThumbnail } from '../../components/route/RouteThumbnail';
import { Stat } from '../../components/Stat';
import { Text } from '../../components/Text';
import { formatDateTime } from '../../format/dates';
import { formatDistance, formatDuration } from '../../format/measurements';
import { RideRouteButton } from '../routes/RideRouteButton';
import { useUnits } from '../settings/settings-store';
import { SaveRideButton } from './SaveRideButton';

function describeContent({ ride }: GpxImport): string {
  if (!ride) return 'No usable times, so this is a line to follow. It adds no mileage.';
  if (ride.segments.length === 0) return "This track stays in one spot, so it isn't a ride.";
  return `${formatDateTime(ride.startedAtMs)}. Save it if you rode it, or follow it if it's a plan.`;
}

export function GpxPreviewCard({ fileName, content }: { fileName: string; content: GpxImport }) {
  const units = useUnits();
  const ride = content.ride?.segments.length ? content.ride : null;
  const segments = ride?.segments ?? content.line;
  const title = content.name ?? fileName.replace(/\.gpx$/i, '');
  const shape = useMemo(
    () => ({ route: createThumbnailRoute(segments), bends: computeBendStats(segments) }),
    [segments],
  );

  return (
    <Card role="group" aria-label={fileName}>
      <View className="overflow-hidden border-b border-border bg-page">
        <ContourBackground seed={content.lengthM} />
        <RouteThumbnail route={shape.route} strokeWidth={2.5} className="h-48 px-6 pb-4 pt-10" />
        <BendsPill bends={shape.bends} className="absolute left-3 top-3" />
      </View>
      <View className="gap-3 p-4">
        <View className="gap-1">
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="muted">
            {describeContent(content)}
          </Text>
        </View>
        <View className="flex-row gap-5">
          <Stat label="Distance" {...formatDistance(ride?.stats.distanceM ?? content.lengthM, units)} />
          {ride && <Stat label="Moving time" {...formatDuration(ride.stats.movingSeconds)} />}
        </View>
        <View className="gap-2">
          {ride && <SaveRideButton ride={ride} name={content.name} />}
          <RideRouteButton title={title} segments={content.line} variant={ride ? 'secondary' : 'primary'} />
        </View>
      </View>
    </Card>
  );
}
