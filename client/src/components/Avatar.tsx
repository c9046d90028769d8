import { View } from 'react-native';
import { Photo } from './Photo';
import { Text } from './Text';

interface AvatarProps {
  rider: { displayName: string | null; avatarUrl: string | null };
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([firstCharacter = '']) => firstCharacter.toUpperCase()).join('');
}

export function Avatar({ rider, size = 44 }: AvatarProps) {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-accentTint"
      style={{ width: size, height: size }}
    >
      <Text
        variant="heading"
        color="accentText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(rider.displayName ?? '')}
      </Text>
      {rider.avatarUrl !== null && (
        <Photo url={rider.avatarUrl} size="thumbnail" className="absolute inset-0" />
      )}
    </View>
  );
}
