import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { View } from 'react-native';
import { ThemeScope } from '../../../theme/ThemeScope';
import { GoogleMapView } from './GoogleMapView';
import { MAP_STYLES } from './map-styles';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.useFakeTimers();

const POSITION = { lat: 46.5, lng: 11.8 };
const FOLLOW_CAMERA = { kind: 'follow', center: POSITION, headingDeg: 90, zoom: 16 };
const LINE = { id: 'chunk', coordinates: [POSITION, { lat: 46.6, lng: 11.8 }], color: '#f59e0b', width: 6 };
const MARKER = {
  id: 'position',
  coordinate: POSITION,
  content: <View />,
  accessibilityLabel: 'Your position',
};
const DEFAULT_PROPS = { camera: FOLLOW_CAMERA, lines: [], markers: [], scheme: 'light', isInteractive: true };

const nativeMethods = { animateCamera: jest.fn(), setCamera: jest.fn(), redraw: jest.fn() };
const getNativeProps = (type) => screen.UNSAFE_getByType(type).props;
const updateMap = (props) => screen.rerender(<GoogleMapView {...DEFAULT_PROPS} {...props} />);
const emitMapReady = () => act(() => getNativeProps('MapView').onMapReady());

function renderMap(props = {}) {
  render(<GoogleMapView {...DEFAULT_PROPS} {...props} />, {
    wrapper: ThemeScope,
    createNodeMock: () => nativeMethods,
  });
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 256, height: 256 } } });
}

beforeEach(() => {
  Constants.expoConfig.extra = { platformsWithMapsKey: ['android', 'ios'] };
});

test('a build without a key says so instead of creating a map', () => {
  Constants.expoConfig.extra = { platformsWithMapsKey: [] };
  render(<GoogleMapView {...DEFAULT_PROPS} />, { wrapper: ThemeScope });
  expect(screen.getByText(/no Google Maps key/)).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
});

test('the provider is Google', () => {
  renderMap();
  expect(getNativeProps('MapView').provider).toBe('google');
});

test('a theme change restyles the mounted map', () => {
  renderMap();
  updateMap({ scheme: 'dark' });
  expect(getNativeProps('MapView').customMapStyle).toBe(MAP_STYLES.dark);
});

test('the camera animates to the followed position once the map is ready', () => {
  renderMap();
  expect(nativeMethods.animateCamera).not.toHaveBeenCalled();
  emitMapReady();
  expect(nativeMethods.animateCamera).toHaveBeenCalledWith(
    { center: { latitude: 46.5, longitude: 11.8 }, heading: 90, pitch: 0, zoom: 16 },
    { duration: 1000 },
  );
});

test('padding is withheld until the map is ready', () => {
  const padding = { top: 64, right: 0, bottom: 24, left: 0 };
  renderMap({ padding });
  expect(getNativeProps('MapView').mapPadding).toBeUndefined();
  emitMapReady();
  expect(getNativeProps('MapView').mapPadding).toEqual(padding);
});

test.each([
  ['a quarter of the equator', [0, 0, 90, 0], 2],
  ['bounds across the antimeridian', [135, 0, -135, 0], 2],
  ['a single point', [11.8, 46.5, 11.8, 46.5], 17],
])('fitting %s gives a usable zoom', (_description, bounds, expectedZoom) => {
  renderMap({ camera: { kind: 'fit', bounds } });
  emitMapReady();
  expect(nativeMethods.setCamera.mock.lastCall[0].zoom).toBeCloseTo(expectedZoom);
});

test.each([
  [true, 1],
  [false, 0],
])('a camera move with isGesture %s reports %d pans', (isGesture, expectedCount) => {
  const onUserPan = jest.fn();
  renderMap({ onUserPan });
  getNativeProps('MapView').onRegionChangeStart({}, { isGesture });
  expect(onUserPan).toHaveBeenCalledTimes(expectedCount);
});

test('an unchanged line is not sent to the native map again', () => {
  renderMap({ lines: [LINE] });
  const { coordinates } = getNativeProps('Polyline');
  updateMap({ lines: [LINE] });
  expect(getNativeProps('Polyline').coordinates).toBe(coordinates);
});

test('a rotated marker is flat, centred and untracked', () => {
  renderMap({ markers: [{ ...MARKER, rotationDeg: 45 }] });
  expect(getNativeProps('Marker')).toMatchObject({
    flat: true,
    rotation: 45,
    anchor: { x: 0.5, y: 0.5 },
    tracksViewChanges: false,
  });
});

test('a marker is redrawn after a slow photo has had time to load', () => {
  renderMap({ markers: [MARKER] });
  jest.advanceTimersByTime(20_000);
  nativeMethods.redraw.mockClear();
  jest.runAllTimers();
  expect(nativeMethods.redraw).toHaveBeenCalledTimes(1);
});
