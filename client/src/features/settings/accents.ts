export const DEFAULT_ACCENT_HEX = '#F59E0B';

export const ACCENT_PRESETS = [
  { name: 'Amber', hex: DEFAULT_ACCENT_HEX },
  { name: 'Orange', hex: '#E4572E' },
  { name: 'Pink', hex: '#EC4899' },
  { name: 'Violet', hex: '#8B5CF6' },
  { name: 'Blue', hex: '#2563EB' },
  { name: 'Cyan', hex: '#06B6D4' },
  { name: 'Green', hex: '#22C55E' },
  { name: 'Lime', hex: '#A3E635' },
];

/** Normalises six hex digits, with or without "#", to upper-case #RRGGBB. Returns null for any other text. */
export function parseAccentHex(text: string): string | null {
  const digits = text.trim().replace(/^#/, '').toUpperCase();
  return /^[0-9A-F]{6}$/.test(digits) ? `#${digits}` : null;
}
