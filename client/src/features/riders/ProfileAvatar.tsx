import type { Account } from '@bendline/core/schemas/user';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';

export function ProfileAvatar({ rider }: { rider: Pick<Account, 'displayName' | 'avatarUrl'> }) {
  return (
    <View
      testID="profile-avatar"
      className="self-center rounded-full border-[3px] border-accentBorder p-[3px]"
    >
      <Avatar rider={rider} size={96} />
    </View>
  );
}
