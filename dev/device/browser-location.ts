import type { GpsSimulator } from './gps-simulator';
import type { UntimedFix } from './simulation';

/** Watches the browser's position while `usesBrowserLocation` is set. Returns a getter of the latest fix. */
export function trackBrowserLocation(store: GpsSimulator['store']): () => UntimedFix | null {
  let latestFix: UntimedFix | null = null;
  let watchId = 0;

  function handlePosition({ coords }: GeolocationPosition) {
    const headingDeg = Number.isNaN(coords.heading) ? null : coords.heading;
    latestFix = {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      speedMps: coords.speed,
      headingDeg,
    };
    store.setState({ browserLocationError: null });
  }

  function handleError({ message }: GeolocationPositionError) {
    latestFix = null;
    store.setState({ browserLocationError: message || 'The browser gave no position' });
  }

  function updateWatch() {
    navigator.geolocation.clearWatch(watchId);
    latestFix = null;
    if (store.getState().usesBrowserLocation)
      watchId = navigator.geolocation.watchPosition(handlePosition, handleError, {
        enableHighAccuracy: true,
      });
  }

  updateWatch();
  store.subscribe((state, previous) => {
    if (state.usesBrowserLocation !== previous.usesBrowserLocation) updateWatch();
  });
  return () => latestFix;
}
