const { join } = require('node:path');

// The keys of ThemeColors in src/theme/colors.ts; ThemeScope sets the variables.
const COLOR_ROLES = [
  'page',
  'card',
  'border',
  'text',
  'muted',
  'danger',
  'success',
  'warning',
  'scrim',
  'translucent',
  'accent',
  'onAccent',
  'accentText',
  'accentLine',
  'accentTint',
  'accentBorder',
];

module.exports = {
  content: [join(__dirname, '{app,src}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      white: '#ffffff',
      ...Object.fromEntries(COLOR_ROLES.map((role) => [role, `var(--${role})`])),
    },
    fontFamily: {
      regular: 'Barlow-Regular',
      semibold: 'Barlow-SemiBold',
      bold: 'Barlow-Bold',
      numeric: 'BarlowCondensed-SemiBold',
      wordmark: 'BarlowCondensed-BoldItalic',
    },
    // Each weight is its own family: Android does not select a custom font by weight.
    fontWeight: {},
    borderRadius: { none: '0', small: '6px', control: '12px', panel: '16px', card: '24px', full: '9999px' },
  },
};
