import type { BendStats } from '@bendline/core/schemas/ride';
import Spline from 'lucide-react-native/icons/spline';
import { formatCount } from '../../format/measurements';
import { Pill } from '../Pill';

const RATING_LABELS: Record<BendStats['rating'], string> = {
  straight: 'Mostly straight',
  flowing: 'Flowing',
  twisty: 'Twisty',
  veryTwisty: 'Very twisty',
};

export function BendsPill({ bends, className }: { bends: BendStats; className?: string }) {
  const label =
    bends.count === 0 ? 'No bends' : `${RATING_LABELS[bends.rating]} · ${formatCount(bends.count, 'bend')}`;
  return <Pill icon={Spline} label={label} className={className} />;
}
