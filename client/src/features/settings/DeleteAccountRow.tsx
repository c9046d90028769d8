import Trash from 'lucide-react-native/icons/trash';
import { requestConfirmation } from '../../components/confirmation';
import { ListRow } from '../../components/ListRow';
import { useViewerId } from '../auth/session-context';
import { useDeleteAccount } from './use-delete-account';

export function DeleteAccountRow() {
  const viewerId = useViewerId();
  const deletion = useDeleteAccount();

  async function confirmDeletion() {
    if (deletion.isPending) return;
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: 'Delete your account?',
      message:
        "Your profile, rides, photos, bikes, badges, posts, comments, likes and follows are deleted from Bendline and from this phone, including rides that aren't uploaded yet. This can't be undone.",
      confirmLabel: 'Delete everything',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(viewerId);
  }

  return (
    <ListRow
      icon={Trash}
      label={deletion.isPending ? 'Deleting account…' : 'Delete account'}
      isDestructive
      onPress={() => void confirmDeletion()}
    />
  );
}
