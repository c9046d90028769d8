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
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
}

// Equal-width digits keep a changing number from shifting.
const styles = StyleSheet.create({ tabularDigits: { fontVariant: ['tabular-nums'] } });

export function Text({ variant = 'body', color = 'text', className = '', style, ...props }: TextProps) {
  const isNumeric = variant.startsWith('numeric');
  return (
    <NativeText
      maxFontSizeMultiplier={isNumeric ? 1.2 : 2}
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      style={[isNumeric && styles.tabularDigits, style]}
      {...props}
    />
  );
}
