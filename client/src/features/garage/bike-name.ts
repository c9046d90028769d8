import type { Bike } from '@bendline/core/schemas/bike';
import { formatInteger } from '../../format/measurements';

export function getBikeName(bike: Pick<Bike, 'nickname' | 'make' | 'model'>): string {
  return bike.nickname ?? `${bike.make} ${bike.model}`;
}

/** The details that `getBikeName` omits, such as "2019 Ducati Monster · 821 cc". */
export function getBikeDescription(bike: Pick<Bike, 'nickname' | 'make' | 'model' | 'year' | 'engineCc'>) {
  const modelText = bike.nickname === null ? `${bike.year}` : `${bike.year} ${bike.make} ${bike.model}`;
  return bike.engineCc === null ? modelText : `${modelText} · ${formatInteger(bike.engineCc)} cc`;
}
