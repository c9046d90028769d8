import { expect, test } from 'vitest';
import { ACCENT_PRESETS, parseAccentHex } from './accents';

test.each(['#E4572E', 'E4572E', '#e4572e', ' e4572e '])('%j parses to #E4572E', (text) => {
  expect(parseAccentHex(text)).toBe('#E4572E');
});

test.each(['', '#', 'E45', 'E4572', 'E4572EFF', '##E4572E', 'orange'])('%j is refused', (text) => {
  expect(parseAccentHex(text)).toBeNull();
});

test.each(ACCENT_PRESETS)('preset $name is normalised, so typing its hex selects it', ({ hex }) => {
  expect(parseAccentHex(hex)).toBe(hex);
});
