import type { MapStyleElement } from 'react-native-maps';

// Desaturated, so that a route line in any accent is the strongest colour on the map.
const PALETTES = {
  light: {
    land: '#eef2ee',
    park: '#dde8d9',
    water: '#c5dbec',
    road: '#ffffff',
    highway: '#ffffff',
    roadOutline: '#cbd5e1',
    label: '#475569',
  },
  dark: {
    land: '#162033',
    park: '#172b31',
    water: '#0a1322',
    road: '#334155',
    highway: '#52627a',
    roadOutline: '#0f172a',
    label: '#94a3b8',
  },
};

function createMapStyle(palette: typeof PALETTES.light): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: palette.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.land }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: palette.park }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: palette.road }] },
    { featureType: 'road', elementType: 'geometry.stroke', stylers: [{ color: palette.roadOutline }] },
    { featureType: 'road.highway', elementType: 'geometry.fill', stylers: [{ color: palette.highway }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.water }] },
  ];
}

/** Used instead of `userInterfaceStyle`, which Android applies only when the map is created. */
export const MAP_STYLES = { light: createMapStyle(PALETTES.light), dark: createMapStyle(PALETTES.dark) };
