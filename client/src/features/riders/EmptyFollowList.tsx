import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { EmptyState } from '../../components/EmptyState';

export function EmptyFollowList({ title, message }: { title: string; message: string }) {
  return (
    <EmptyState
      icon={Users}
      title={title}
      message={message}
      action={{ label: 'Discover riders', onPress: () => router.dismissTo('/discover') }}
    />
  );
}
