import type { MapCamera } from '@bendline/client/src/services/map';
import { createStore } from 'zustand';
import { measureDistance } from '../region/plane';
import {
  interpolateView,
  measureViewShiftPx,
  projectToScreen,
  resolveCamera,
  type View,
  type Viewport,
} from './view';

const TRANSITION_MS = 350;
const MAX_FOLLOW_MS = 1000;
// Frames that would move the map less than this are skipped.
const MIN_FRAME_SHIFT_PX = 0.5;

interface CameraState {
  /** Null until the map has a size. */
  view: View | null;
  /** True while the view moves between two follow cameras. */
  isFollowing: boolean;
}

export function createCameraController() {
  const store = createStore<CameraState>(() => ({ view: null, isFollowing: false }));
  let currentCamera: MapCamera | undefined;
  let cameraSetAtMs = 0;
  let isMovedByUser = false;
  let frameId = 0;

  const cancelAnimation = () => cancelAnimationFrame(frameId);

  function animateView(from: View, to: View, durationMs: number, isFollowing: boolean) {
    const startMs = performance.now();
    store.setState({ isFollowing });
    function renderFrame() {
      const progress = Math.min(1, (performance.now() - startMs) / Math.max(1, durationMs));
      const fraction = isFollowing ? progress : 1 - (1 - progress) ** 3;
      const view = interpolateView(from, to, fraction);
      const shiftPx = measureViewShiftPx(store.getState().view ?? from, view);
      if (progress === 1 || shiftPx >= MIN_FRAME_SHIFT_PX) store.setState({ view });
      if (progress < 1) frameId = requestAnimationFrame(renderFrame);
    }
    frameId = requestAnimationFrame(renderFrame);
  }

  return {
    store,
    cancelAnimation,

    setCamera(camera: MapCamera, viewport: Viewport) {
      if (camera === currentCamera && isMovedByUser) return;
      const isFollowing = camera.kind === 'follow' && currentCamera?.kind === 'follow' && !isMovedByUser;
      const isResize = camera === currentCamera && !isFollowing;
      // Following takes as long as the last interval between fixes, so the motion is continuous.
      const durationMs = isFollowing
        ? Math.min(MAX_FOLLOW_MS, performance.now() - cameraSetAtMs)
        : TRANSITION_MS;
      currentCamera = camera;
      cameraSetAtMs = performance.now();
      isMovedByUser = false;
      cancelAnimation();

      const { view } = store.getState();
      if (view && camera.kind === 'free') return;
      const target = resolveCamera(camera, viewport, view?.center.x);
      const isNearby =
        view && measureDistance(projectToScreen(target, view.center), target.anchor) < viewport.height;
      if (isNearby && !isResize) animateView(view, target, durationMs, isFollowing);
      else store.setState({ view: target, isFollowing });
    },

    applyUserChange(changeView: (view: View) => View) {
      cancelAnimation();
      isMovedByUser = true;
      store.setState(({ view }) => ({ view: view && changeView(view), isFollowing: false }));
    },
  };
}
