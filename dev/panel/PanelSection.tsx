import { Card } from '@bendline/client/src/components/Card';
import { Icon } from '@bendline/client/src/components/Icon';
import { Text } from '@bendline/client/src/components/Text';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface PanelSectionProps {
  title: string;
  icon: LucideIcon;
  children: ReactNode;
}

export function PanelSection({ title, icon, children }: PanelSectionProps) {
  return (
    <Card role="region" aria-label={title} className="gap-3 p-4">
      <View className="flex-row items-center gap-2">
        <Icon icon={icon} size={18} color="accentText" />
        <Text role="heading" aria-level={2} variant="bodyStrong">
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}
