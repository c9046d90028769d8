import Lock from 'lucide-react-native/icons/lock';
import { Card } from '../../../components/Card';
import { IconLabel } from '../../../components/IconLabel';
import { Text } from '../../../components/Text';

export function RideNote({ note }: { note: string | null }) {
  if (note === null) return null;
  return (
    <Card className="gap-2 px-5 py-4">
      <IconLabel icon={Lock} label="Note, visible only to you" />
      <Text selectable>{note}</Text>
    </Card>
  );
}
