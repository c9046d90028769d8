import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigateBack } from '../app-shell/navigation';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** Trailing buttons. */
  children?: ReactNode;
}

interface HeaderProps extends TabHeaderProps {
  /** Shows Close instead of Back. */
  isModal?: boolean;
  onBack?: () => void;
}

function HeaderBar({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="border-b border-border bg-card" style={{ paddingTop: top }}>
      <View className="min-h-14 flex-row items-center gap-1 px-2 py-1.5">{children}</View>
    </View>
  );
}

export function TabHeader({ title, children }: TabHeaderProps) {
  return (
    <HeaderBar>
      <Text role="heading" variant="title" numberOfLines={1} className="mr-auto shrink pl-2">
        {title}
      </Text>
      {children}
    </HeaderBar>
  );
}

export function Header({ title, children, isModal = false, onBack = navigateBack }: HeaderProps) {
  return (
    <HeaderBar>
      <IconButton icon={isModal ? X : ArrowLeft} label={isModal ? 'Close' : 'Back'} onPress={onBack} />
      <Text role="heading" variant="heading" numberOfLines={1} className="flex-1">
        {title}
      </Text>
      {children}
    </HeaderBar>
  );
}
