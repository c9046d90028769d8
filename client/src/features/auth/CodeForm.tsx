import { codeVerificationSchema, SIGN_IN_CODE_LENGTH } from '@bendline/core/schemas/auth';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/api-error';
import { useRuntime } from '../../app-shell/runtime-context';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toast';
import { CodeInput } from './CodeInput';

const RESEND_DELAY_SECONDS = 30;

function useCountdown(initialSeconds: number) {
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  useEffect(() => {
    const interval = setInterval(() => setRemainingSeconds((seconds) => Math.max(0, seconds - 1)), 1000);
    return () => clearInterval(interval);
  }, []);
  return { remainingSeconds, restartCountdown: () => setRemainingSeconds(initialSeconds) };
}

export function CodeForm({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { api, sessionStore } = useRuntime();
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  // Neither call is retried: each one spends an attempt or a code.
  const verification = useMutation({
    retry: false,
    mutationFn: async (enteredCode: string) =>
      sessionStore.saveSession(await api.verifySignInCode({ body: { email, code: enteredCode } })),
  });
  const resend = useMutation({
    retry: false,
    mutationFn: () => api.requestSignInCode({ body: { email } }),
    onError: showErrorToast,
    onSuccess() {
      updateCode('');
      restartCountdown();
      showToast('We sent a new code.');
    },
  });

  function updateCode(nextCode: string) {
    if (nextCode === code || verification.isPending) return;
    setCode(nextCode);
    verification.reset();
    if (codeVerificationSchema.shape.code.safeParse(nextCode).success) verification.mutate(nextCode);
  }

  return (
    <>
      <View className="gap-2">
        <Text role="heading" variant="display">
          Check your inbox
        </Text>
        <Text color="muted">
          We sent a 6-digit code to <Text variant="bodyStrong">{email}</Text>.
        </Text>
      </View>
      <CodeInput
        code={code}
        onChange={updateCode}
        error={verification.isError ? getErrorMessage(verification.error) : undefined}
      />
      <Button
        label="Sign in"
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      <View className="flex-row flex-wrap justify-around">
        <Button label="Change e-mail" variant="plain" size="pill" onPress={onChangeEmail} />
        <Button
          label={remainingSeconds > 0 ? `Resend in ${remainingSeconds} s` : 'Resend code'}
          variant="plain"
          size="pill"
          isDisabled={remainingSeconds > 0}
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
      </View>
    </>
  );
}
