import Lock from 'lucide-react-native/icons/lock';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { IconLabel } from '../IconLabel';

export function RideNote({ note }: { note: string | null }) {
  if (note === null) return null;
  return (
    <Card className="gap-2 px-5 py-4">
      <IconLabel icon={Lock} label="Note, visible only to you" />
      <Text selectable>{note}</Text>
    </Card>
  );
}
