import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Text } from '../../components/Text';

interface LabelledProps {
  label: string;
  children: ReactNode;
}

/** A labelled card with a divider between its children. */
export function SettingsGroup({ label, children }: LabelledProps) {
  return (
    <View className="mb-2 gap-2">
      <Text role="heading" variant="overline" color="muted" className="px-4">
        {label}
      </Text>
      <Card>
        {Children.map(children, (row, index) => (
          <View className={index > 0 ? 'border-t border-border' : ''}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

/** A row whose control sits under its label. */
export function ControlRow({ label, children }: LabelledProps) {
  return (
    <View className="gap-2 px-4 pb-4 pt-3">
      <Text variant="bodyStrong">{label}</Text>
      {children}
    </View>
  );
}

/** A row that opens a screen or a sheet. */
export function NavigationRow(props: ListRowProps) {
  return <ListRow trailing={<Icon icon={ChevronRight} color="muted" />} {...props} />;
}
