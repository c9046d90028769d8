import { SIGN_IN_CODE_LENGTH } from '@bendline/core/schemas/auth';
import type { TextStyle } from 'react-native';
import { Field } from '../../components/Field';

interface CodeInputProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

const DIGIT_STYLE: TextStyle = {
  fontFamily: 'BarlowCondensed-SemiBold',
  fontSize: 36,
  letterSpacing: 16,
  textAlign: 'center',
};

export function CodeInput({ code, error, onChange }: CodeInputProps) {
  return (
    <Field
      label="6-digit code"
      value={code}
      error={error}
      placeholder="••••••"
      // maxLength is not used: it would truncate a pasted "123 456" before the space is removed.
      onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      maxFontSizeMultiplier={1.2}
      style={DIGIT_STYLE}
    />
  );
}
