import { Text } from '@bendline/client/src/components/Text';
import { Touchable } from '@bendline/client/src/components/Touchable';
import { SESSION_SECRET_KEY, type Session } from '@bendline/client/src/features/auth/session-store';
import { useMutation, useQuery } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { drawAvatar } from '../demo/pictures/avatar';
import { createSvgDataUrl } from '../demo/pictures/svg';
import { DEMO_RIDERS, getDemoEmail } from '../demo/riders';
import type { FramedPhone } from '../device/framed-phone';
import { callPanelApi } from './panel-api';
import { PanelSection } from './PanelSection';
import { useStoredValue } from './use-stored-value';

const INITIAL_PATH = window.location.pathname;

export function RidersSection({ phone, onSignIn }: { phone: FramedPhone; onSignIn?: () => void }) {
  const storedSession = useStoredValue(SESSION_SECRET_KEY);
  const { data: accounts } = useQuery({
    queryKey: ['accounts'],
    queryFn: () => callPanelApi<{ id: string; email: string }[]>('/accounts'),
  });
  const signIn = useMutation({
    mutationFn: (handle: string) => callPanelApi<Session>(`/sessions/${handle}`, 'POST'),
    onSuccess(session) {
      // A link that was opened while signed out leads to its screen after sign-in.
      phone.openSession(session, storedSession ? '/' : INITIAL_PATH);
      onSignIn?.();
    },
  });
  const userId = storedSession && (JSON.parse(storedSession) as Session).userId;
  const signedInEmail = accounts?.find(({ id }) => id === userId)?.email;

  return (
    <PanelSection title="Sign in as a demo rider" icon={Users}>
      <View className="flex-row flex-wrap gap-y-2">
        {DEMO_RIDERS.map(({ handle, displayName }, riderIndex) => {
          const isSignedIn = getDemoEmail(handle) === signedInEmail;
          return (
            <Touchable
              key={handle}
              aria-label={`Sign in as ${displayName}`}
              onPress={() => signIn.mutate(handle)}
              className="w-1/6 items-center"
            >
              <View
                className={`rounded-full border-2 p-0.5 ${isSignedIn ? 'border-accentLine' : 'border-transparent'}`}
              >
                <img
                  alt=""
                  src={createSvgDataUrl(drawAvatar(riderIndex))}
                  width={40}
                  height={40}
                  style={{ borderRadius: '50%' }}
                />
              </View>
              <Text variant="captionStrong" color={isSignedIn ? 'accentText' : 'muted'}>
                {displayName.split(' ')[0]}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {signIn.isError && (
        <Text role="alert" variant="small" color="danger">
          Sign-in failed. Check that npm run dev is still running.
        </Text>
      )}
    </PanelSection>
  );
}
