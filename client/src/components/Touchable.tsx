import { Pressable, type PressableProps } from 'react-native';

/** A pressable area with a role and pressed feedback. Do not nest one in another. */
export function Touchable({ className = '', ...props }: PressableProps) {
  return <Pressable role="button" className={`active:opacity-60 ${className}`} {...props} />;
}
