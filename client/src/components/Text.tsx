import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-bold text-4xl',
  title: 'font-bold text-2xl',
  heading: 'font-bold text-xl',
  body: 'font-regular text-base',
  bodyStrong: 'font-semibold text-base',
  small: 'font-regular text-sm',
  smallStrong: 'font-semibold text-sm',
  caption: 'font-regular text-xs',
  captionStrong: 'font-semibold text-xs',
  overline: 'font-semibold text-xs uppercase tracking-[0.6px]',
  numeric: 'font-numeric text-2xl',
  numericLarge: 'font-numeric text-4xl',
  numericHuge: 'font-numeric text-[104px] leading-[112px]',
};

type TextVariant = keyof typeof VARIANT_CLASSES;

// Text that is already large grows less with the phone's text size, so that its words still fit on a line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.5,
  numeric: 1.2,
  numericLarge: 1.2,
  numericHuge: 1,
};
const DEFAULT_MAX_FONT_SCALE = 2;

const COLOR_CLASSES = {
  text: 'text-text',
  muted: 'text-muted',
  page: 'text-page',
  danger: 'text-danger',
  success: 'text-success',
  warning: 'text-warning',
  accentText: 'text-accentText',
  onAccent: 'text-onAccent',
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
}

// Equal-width digits keep a changing number from shifting.
const styles = StyleSheet.create({ tabularDigits: { fontVariant: ['tabular-nums'] } });

export function Text({
  variant = 'body',
  color = 'text',
  className = '',
  style,
  maxFontSizeMultiplier,
  ...props
}: TextProps) {
  const isNumeric = variant.startsWith('numeric');
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      style={[isNumeric && styles.tabularDigits, style]}
      {...props}
    />
  );
}
