import type { Visibility } from '@bendline/core/schemas/post';
import { View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';

const OPTIONS = [
  { value: 'public', label: 'Public' },
  { value: 'followers', label: 'Followers' },
] as const;

const DESCRIPTIONS: Record<Visibility, string> = {
  public: 'Every rider can see it, in Community and on your profile.',
  followers: 'Only your followers can see it. Anyone can follow you without asking.',
};

interface VisibilityPickerProps {
  value: Visibility;
  onChange: (visibility: Visibility) => void;
}

export function VisibilityPicker({ value, onChange }: VisibilityPickerProps) {
  return (
    <View className="gap-1.5">
      <Text variant="smallStrong">Who can see it</Text>
      <SegmentedControl label="Who can see it" options={OPTIONS} value={value} onChange={onChange} />
      <Text variant="small" color="muted">
        {DESCRIPTIONS[value]}
      </Text>
    </View>
  );
}
