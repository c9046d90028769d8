import type { BendStats } from '@bendline/core/schemas/ride';
import Spline from 'lucide-react-native/icons/spline';
import { formatCount } from '../../format/measurements';
import { Pill } from '../Pill';

const RATING_LABELS: Record<BendStats['rating'], string> = {
  straight: 'Straight',
  flowing: 'Flowing',
  twisty: 'Twisty',
  veryTwisty: 'Very twisty',
};

export function BendsPill({ bends, className }: { bends: BendStats; className?: string }) {
  const rating = RATING_LABELS[bends.rating];
  return (
    <Pill
      icon={Spline}
      label={bends.count === 0 ? rating : `${formatCount(bends.count, 'bend')} · ${rating}`}
      className={className}
    />
  );
}
