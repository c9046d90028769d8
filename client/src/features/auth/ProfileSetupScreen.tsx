import { profileInputSchema } from '@bendline/core/schemas/user';
import { zodResolver } from '@hookform/resolvers/zod';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useForm } from 'react-hook-form';
import { queryKeys } from '../../api/query-keys';
import { useRuntime } from '../../app-shell/runtime-context';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { FormField } from '../../components/form/FormField';
import { createSubmitHandler } from '../../components/form/submit-handler';
import { Header } from '../../components/Header';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';

export function ProfileSetupScreen() {
  const { api, queryClient, sessionStore } = useRuntime();
  const form = useForm({
    resolver: zodResolver(profileInputSchema),
    defaultValues: { displayName: '', handle: '' },
  });
  const submitProfile = createSubmitHandler(form, async (body) => {
    queryClient.setQueryData(queryKeys.account, await api.updateAccount({ body }));
    const session = sessionStore.getSession();
    if (session) await sessionStore.saveSession({ ...session, isNew: false });
  });

  return (
    <Screen>
      <Header title="Set up your profile" onBack={() => void sessionStore.clearSession()} />
      <ScreenScrollView>
        <Text color="muted">This is how other riders will see you.</Text>
        <FormField control={form.control} name="displayName" label="Name" autoComplete="name" />
        <FormField
          control={form.control}
          name="handle"
          label="Handle"
          icon={AtSign}
          autoCapitalize="none"
          autoCorrect={false}
          hint="3 to 20 letters, digits or underscores."
        />
      </ScreenScrollView>
      <ScreenFooter>
        <FormError control={form.control} />
        <Button label="Start riding" isLoading={form.formState.isSubmitting} onPress={submitProfile} />
      </ScreenFooter>
    </Screen>
  );
}
