/** The keys are the font families in tailwind.config.js. */
export const FONT_ASSETS: Record<string, number> = {
  'Barlow-Regular': require('../../assets/fonts/Barlow-Regular.ttf') as number,
  'Barlow-SemiBold': require('../../assets/fonts/Barlow-SemiBold.ttf') as number,
  'Barlow-Bold': require('../../assets/fonts/Barlow-Bold.ttf') as number,
  'BarlowCondensed-SemiBold': require('../../assets/fonts/BarlowCondensed-SemiBold.ttf') as number,
  'BarlowCondensed-BoldItalic': require('../../assets/fonts/BarlowCondensed-BoldItalic.ttf') as number,
};
