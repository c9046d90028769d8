import { computeDistanceM } from '@bendline/core/geo/distance';
import { convertToCoordinate } from '../region/plane';
import { computeScale, type View } from './view';

const MAX_WIDTH_PX = 90;

/** The longest round distance that fits the bar at the view's latitude. */
export function computeScaleBar({ center, zoom }: View) {
  const nextPixel = { x: center.x + 1 / computeScale(zoom), y: center.y };
  const metresPerPx = computeDistanceM(convertToCoordinate(center), convertToCoordinate(nextPixel));
  const maxLengthM = MAX_WIDTH_PX * metresPerPx;
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLengthM) ?? 1);
  return { widthPx: lengthM / metresPerPx, text: lengthM < 1000 ? `${lengthM} m` : `${lengthM / 1000} km` };
}
