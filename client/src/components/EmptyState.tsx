import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Button, type Action } from './Button';
import { IconDisc } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-12">
      <IconDisc icon={icon} size={80} />
      <Text role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-72 text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-4" />}
    </View>
  );
}
