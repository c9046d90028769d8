import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { UploadFailureBanner } from '../images/UploadFailureBanner';
import { ProfileAvatar } from './ProfileAvatar';
import type { ProfileForm } from './use-profile-form';

export function AvatarField({ profileForm }: { profileForm: ProfileForm }) {
  const { form, uploads, avatar, avatarSources, removeAvatar } = profileForm;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const displayName = useWatch({ control: form.control, name: 'displayName' });
  const isBlank = !avatar && displayName.trim() === '';
  const removeAction = { label: 'Remove photo', icon: Trash, isDestructive: true, onPress: removeAvatar };

  return (
    <View className="gap-2">
      <Touchable
        disabled={form.formState.isSubmitting || avatarSources.isPicking}
        onPress={() => setIsSheetOpen(true)}
        className="items-center gap-2 self-center"
      >
        <View>
          <ProfileAvatar rider={{ displayName, avatarUrl: avatar?.url ?? null }} />
          {isBlank && (
            <View className="absolute inset-0 items-center justify-center">
              <Icon icon={Camera} size={36} color="accentText" />
            </View>
          )}
          {avatar?.upload.status === 'uploading' && (
            <View className="absolute inset-1.5 justify-center rounded-full bg-scrim px-4">
              <ProgressBar label="Uploading profile photo" fraction={avatar.upload.fraction} />
            </View>
          )}
        </View>
        <Text variant="smallStrong" color="accentText">
          {avatar ? 'Change photo' : 'Add a photo'}
        </Text>
      </Touchable>
      <UploadFailureBanner uploads={uploads} />
      <ActionSheet
        title="Profile photo"
        actions={avatar ? [...avatarSources.actions, removeAction] : avatarSources.actions}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
