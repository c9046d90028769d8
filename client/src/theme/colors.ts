import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, mixPlugin]);

const MIN_TEXT_CONTRAST = 4.6;
const MIN_FILL_CONTRAST = 1.6;
const LIGHTNESS_STEP = 0.02;
const TINT_RATIO = 0.14;

export type ColorScheme = 'light' | 'dark';

const BASE_COLORS = {
  light: {
    page: '#ffffff',
    card: '#f8fafc',
    border: '#e2e8f0',
    text: '#0f172a',
    muted: '#64748b',
    danger: '#b91c1c',
    success: '#15803d',
    warning: '#b45309',
    scrim: 'rgba(15, 23, 42, 0.6)',
    translucent: 'rgba(255, 255, 255, 0.94)',
  },
  dark: {
    page: '#0f172a',
    card: '#1e293b',
    border: '#334155',
    text: '#ffffff',
    muted: '#94a3b8',
    danger: '#f87171',
    success: '#4ade80',
    warning: '#fbbf24',
    scrim: 'rgba(2, 6, 23, 0.72)',
    translucent: 'rgba(15, 23, 42, 0.9)',
  },
};

export type ThemeColors = (typeof BASE_COLORS)[ColorScheme] & {
  /** Fill of primary controls. */
  accent: string;
  /** Black or white, for content on `accent`. */
  onAccent: string;
  /** The accent as text, icon or route line on `page`, `card` or `accentTint`. */
  accentText: string;
  accentTint: string;
  /** Outline of an `accent` fill; it differs from the fill only when that would vanish on the page. */
  accentBorder: string;
  /** The route being followed, under the accent-coloured live line. */
  guide: string;
};

export type ColorRole = keyof ThemeColors;

function deriveReadableShade(accentHex: string, backgrounds: string[], scheme: ColorScheme): string {
  let shade = colord(accentHex);
  while (backgrounds.some((background) => shade.contrast(background) < MIN_TEXT_CONTRAST)) {
    shade = scheme === 'dark' ? shade.lighten(LIGHTNESS_STEP) : shade.darken(LIGHTNESS_STEP);
  }
  return shade.toHex();
}

/** Blue, or magenta when the accent is itself blue. */
function selectGuideColor(accentHex: string): string {
  const hueDeg = colord(accentHex).hue();
  return hueDeg > 185 && hueDeg < 275 ? '#ec4899' : '#3b82f6';
}

export function createThemeColors(scheme: ColorScheme, accentHex: string): ThemeColors {
  const base = BASE_COLORS[scheme];
  const accent = colord(accentHex);
  const accentTint = colord(base.card).mix(accent, TINT_RATIO).toHex();
  return {
    ...base,
    accent: accentHex,
    onAccent: accent.contrast('#000000') >= accent.contrast('#ffffff') ? '#000000' : '#ffffff',
    accentText: deriveReadableShade(accentHex, [base.page, base.card, accentTint], scheme),
    accentTint,
    guide: selectGuideColor(accentHex),
    accentBorder: accent.contrast(base.card) < MIN_FILL_CONTRAST ? base.muted : accentHex,
  };
}
