import { countCharacters } from '@bendline/core/schemas/text';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/theme-context';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps extends Omit<TextInputProps, 'className'> {
  label: string;
  /** The label is still read by screen readers. */
  isLabelHidden?: boolean;
  /** A multiline input starts one line high, and grows to about four. */
  isCompact?: boolean;
  error?: string;
  hint?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  icon?: LucideIcon;
  trailing?: ReactNode;
  className?: string;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  isLabelHidden = false,
  isCompact = false,
  error,
  hint,
  characterLimit,
  icon,
  trailing,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: FieldProps) {
  const { scheme, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value?.trim() ?? '');
  const validBorderClass = isFocused ? 'border-accentLine' : 'border-border';
  const multilineHeightClass = isCompact ? 'max-h-28' : 'min-h-24';

  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <View className="flex-row items-baseline justify-between gap-2">
          <Text variant="smallStrong">{label}</Text>
          {characterLimit !== undefined && (
            <Text variant="caption" color={characterCount > characterLimit ? 'danger' : 'muted'}>
              {characterCount}/{characterLimit}
            </Text>
          )}
        </View>
      )}
      <View
        className={`flex-row items-center gap-2 rounded-control border bg-card pl-4 ${trailing ? 'pr-1' : 'pr-4'} ${error ? 'border-danger' : validBorderClass}`}
      >
        {icon && <Icon icon={icon} color="muted" />}
        <TextInput
          aria-label={label}
          cursorColor={colors.accentText}
          keyboardAppearance={scheme}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 py-3 font-regular text-[16px] text-text outline-none placeholder:text-muted ${inputProps.multiline ? multilineHeightClass : 'min-h-[50px]'}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
