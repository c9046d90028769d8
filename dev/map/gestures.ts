import { interpolatePoint, measureDistance, type Point } from '../region/plane';

const DRAG_THRESHOLD_PX = 4;
const WHEEL_PX_PER_ZOOM_LEVEL = 240;
const TRACKPAD_PINCH_PX_PER_ZOOM_LEVEL = 60;

type GestureListener = (fromPixel: Point, toPixel: Point, zoomDelta: number) => void;

/** Reports drags, pinches, wheel turns and double clicks on `element`. Returns a function that stops it. */
export function watchGestures(element: HTMLElement, onGesture: GestureListener): () => void {
  const pointers = new Map<number, Point>();

  function getPixel({ clientX, clientY }: MouseEvent): Point {
    const { left, top } = element.getBoundingClientRect();
    return { x: clientX - left, y: clientY - top };
  }

  function handlePointerMove(event: PointerEvent) {
    const previous = pointers.get(event.pointerId);
    if (!previous) return;
    const current = getPixel(event);
    // The pointer is captured only once it drags, so that a tap still reaches a marker.
    if (!element.hasPointerCapture(event.pointerId)) {
      if (measureDistance(previous, current) < DRAG_THRESHOLD_PX) return;
      element.setPointerCapture(event.pointerId);
    }
    const other = [...pointers.values()].find((pixel) => pixel !== previous);
    pointers.set(event.pointerId, current);
    if (!other) return onGesture(previous, current, 0);

    const spreadRatio =
      Math.max(1, measureDistance(current, other)) / Math.max(1, measureDistance(previous, other));
    onGesture(
      interpolatePoint(previous, other, 0.5),
      interpolatePoint(current, other, 0.5),
      Math.log2(spreadRatio),
    );
  }

  function handleWheel(event: WheelEvent) {
    event.preventDefault();
    // Browsers report a trackpad pinch as a wheel event with ctrlKey set.
    const pxPerLevel = event.ctrlKey ? TRACKPAD_PINCH_PX_PER_ZOOM_LEVEL : WHEEL_PX_PER_ZOOM_LEVEL;
    onGesture(getPixel(event), getPixel(event), -event.deltaY / pxPerLevel);
  }

  const listeners = new AbortController();
  const options = { signal: listeners.signal, passive: false };
  element.addEventListener('pointerdown', (event) => pointers.set(event.pointerId, getPixel(event)), options);
  element.addEventListener('pointermove', handlePointerMove, options);
  for (const type of ['pointerup', 'pointercancel'] as const)
    window.addEventListener(type, (event) => pointers.delete(event.pointerId), options);
  element.addEventListener('wheel', handleWheel, options);
  element.addEventListener('dblclick', (event) => onGesture(getPixel(event), getPixel(event), 1), options);
  return () => listeners.abort();
}
