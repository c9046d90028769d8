import { Stack } from 'expo-router';
import { useSession } from '../features/auth/session-context';
import { BadgeCelebrationHost } from '../features/badges/BadgeCelebrationHost';
import { usePushMessages } from './use-push-messages';

function SignedInNavigator() {
  usePushMessages();

  // Modal routes are ordinary cards: a native modal would cover sheets and toasts.
  return (
    <>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: route.name.startsWith('(modals)') ? 'slide_from_bottom' : 'default',
        })}
      />
      <BadgeCelebrationHost />
    </>
  );
}

export function SignedInLayout() {
  const session = useSession();
  return session && <SignedInNavigator key={session.userId} />;
}
