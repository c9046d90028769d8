import { colord } from 'colord';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createThemeColors } from './colors';

const TEXT_BACKGROUNDS = {
  text: ['page', 'card', 'accentTint'],
  muted: ['page', 'card'],
  danger: ['page', 'card'],
  success: ['page', 'card'],
  warning: ['page', 'card'],
  accentText: ['page', 'card', 'accentTint'],
  onAccent: ['accent'],
};

const accentArbitrary = fc.nat(0xffffff).map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);

describe.each(['light', 'dark'])('in the %s scheme', (scheme) => {
  it.each(Object.entries(TEXT_BACKGROUNDS))('%s reaches 4.5:1 with any accent', (role, backgrounds) => {
    const property = fc.property(accentArbitrary, (accentHex) => {
      const colors = createThemeColors(scheme, accentHex);
      const contrasts = backgrounds.map((background) => colord(colors[role]).contrast(colors[background]));
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    });
    fc.assert(property, {
      seed: 3,
      numRuns: 200,
      examples: [['#ffffff'], ['#000000'], ['#E4572E'], ['#22c55e']],
    });
  });

  it('accentLine reaches 3:1 with any accent', () => {
    const property = fc.property(accentArbitrary, (accentHex) => {
      const { accentLine, page, card } = createThemeColors(scheme, accentHex);
      const contrasts = [page, card].map((background) => colord(accentLine).contrast(background));
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(3);
    });
    fc.assert(property, { seed: 3, numRuns: 200 });
  });
});

it('darkens amber towards orange, not brown', () => {
  expect(colord(createThemeColors('light', '#f59e0b').accentLine).hue()).toBeLessThan(32);
});

it.each([
  ['#ffffff', 'light'],
  ['#000000', 'dark'],
])('draws the accent %s in the text colour in the %s scheme', (accentHex, scheme) => {
  const { accentLine, text } = createThemeColors(scheme, accentHex);
  expect(accentLine).toBe(text);
});

it.each([
  ['#E4572E', '#000000'],
  ['#1d4ed8', '#ffffff'],
])('labels the accent %s with %s', (accentHex, expectedColor) => {
  expect(createThemeColors('dark', accentHex).onAccent).toBe(expectedColor);
});
