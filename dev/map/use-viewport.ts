import type { MapPadding } from '@bendline/client/src/services/map';
import { useLayoutEffect, useMemo, useState, type RefObject } from 'react';
import type { Viewport } from './view';

/** Null until the element has a size. A hidden element keeps its last size. */
export function useViewport(
  elementRef: RefObject<HTMLElement | null>,
  padding?: MapPadding,
): Viewport | null {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding ?? {};

  useLayoutEffect(() => {
    const element = elementRef.current;
    if (!element) return;
    const observer = new ResizeObserver(() => {
      const { clientWidth: width, clientHeight: height } = element;
      if (width > 0 && height > 0) setSize({ width, height });
    });
    observer.observe(element);
    return () => observer.disconnect();
  }, [elementRef]);

  return useMemo(
    () => size && { ...size, padding: { top, right, bottom, left } },
    [size, top, right, bottom, left],
  );
}
