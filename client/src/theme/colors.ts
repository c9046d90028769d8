import { colord, extend, type Colord } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, mixPlugin]);

// WCAG asks for 4.5 and 3; the margin covers the rounding to hex.
const MIN_TEXT_CONTRAST = 4.6;
const MIN_GRAPHIC_CONTRAST = 3.1;
const MIN_FILL_CONTRAST = 1.6;
const LIGHTNESS_STEP = 0.02;
const HUE_STEP_DEG = 2.5;
const ORANGE_HUE_DEG = 24;
const YELLOW_HUE_DEG = 66;
const MAX_NEUTRAL_SATURATION = 10;
const LIGHT_TINT_RATIO = 0.14;
/** Slate for every accent, because a warm colour mixed into a dark card turns brown. */
const DARK_TINT = '#2c3a52';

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

const GUIDE_BLUES = { light: '#1d4ed8', dark: '#3b82f6' };
const GUIDE_MAGENTA = '#ec4899';

export type ThemeColors = (typeof BASE_COLORS)[ColorScheme] & {
  /** Fill of primary controls. */
  accent: string;
  /** Black or white, for content on `accent`. */
  onAccent: string;
  /** The accent as text or icon on `page`, `card` or `accentTint`. */
  accentText: string;
  /** The accent as a route line, bar or outline. Graphics need less contrast than text, so it is more vivid. */
  accentLine: string;
  accentTint: string;
  /** Outline of an `accent` fill; it differs from the fill only when that would vanish on the page. */
  accentBorder: string;
  /** The route being followed, under the accent-coloured live line. */
  guide: string;
};

export type ColorRole = keyof ThemeColors;

/** Also rotates amber and yellow towards orange, because darkening alone turns them brown. */
function darkenShade(shade: Colord): Colord {
  const isYellow = shade.hue() > ORANGE_HUE_DEG && shade.hue() < YELLOW_HUE_DEG;
  return (isYellow ? shade.rotate(-HUE_STEP_DEG) : shade).darken(LIGHTNESS_STEP);
}

function deriveShade(
  accent: Colord,
  backgrounds: string[],
  minContrast: number,
  scheme: ColorScheme,
): string {
  const hasContrast = (color: Colord) =>
    backgrounds.every((background) => color.contrast(background) >= minContrast);
  // A shade of white or black is grey, which looks disabled.
  if (!hasContrast(accent) && accent.toHsl().s <= MAX_NEUTRAL_SATURATION) return BASE_COLORS[scheme].text;

  let shade = accent;
  while (!hasContrast(shade)) shade = scheme === 'dark' ? shade.lighten(LIGHTNESS_STEP) : darkenShade(shade);
  return shade.toHex();
}

/** Blue, or magenta when the accent is itself blue. */
function selectGuideColor(accentHex: string, scheme: ColorScheme): string {
  const hueDeg = colord(accentHex).hue();
  return hueDeg > 185 && hueDeg < 275 ? GUIDE_MAGENTA : GUIDE_BLUES[scheme];
}

export function createThemeColors(scheme: ColorScheme, accentHex: string): ThemeColors {
  const base = BASE_COLORS[scheme];
  const accent = colord(accentHex);
  const accentBorder = accent.contrast(base.card) < MIN_FILL_CONTRAST ? base.muted : accentHex;
  const accentTint =
    scheme === 'dark' ? DARK_TINT : colord(base.card).mix(accentBorder, LIGHT_TINT_RATIO).toHex();
  return {
    ...base,
    accent: accentHex,
    onAccent: accent.contrast('#000000') >= accent.contrast('#ffffff') ? '#000000' : '#ffffff',
    accentText: deriveShade(accent, [base.page, base.card, accentTint], MIN_TEXT_CONTRAST, scheme),
    accentLine: deriveShade(accent, [base.page, base.card], MIN_GRAPHIC_CONTRAST, scheme),
    accentTint,
    guide: selectGuideColor(accentHex, scheme),
    accentBorder,
  };
}
