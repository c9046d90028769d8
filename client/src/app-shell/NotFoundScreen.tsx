import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon={Signpost}
        title="Wrong turn"
        message="That link doesn't lead anywhere in Bendline."
        action={{ label: 'Back to Bendline', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
