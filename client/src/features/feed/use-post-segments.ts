import type { Segments } from '@bendline/core/geo/coordinate';
import { decodePolyline } from '@bendline/core/geo/polyline';
import type { PostPreview } from '@bendline/core/schemas/post';
import { useMemo } from 'react';

export function usePostSegments({ route }: PostPreview): Segments {
  return useMemo(() => route.map(decodePolyline), [route]);
}
