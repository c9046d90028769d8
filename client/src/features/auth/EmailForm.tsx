import { codeRequestSchema } from '@bendline/core/schemas/auth';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useApi } from '../../app-shell/runtime-context';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { FormField } from '../../components/form/FormField';
import { createSchemaResolver } from '../../components/form/schema-resolver';
import { createSubmitHandler } from '../../components/form/submit-handler';
import { Text } from '../../components/Text';
import { useLegalPages } from './use-legal-pages';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps) {
  const api = useApi();
  const legalPages = useLegalPages();
  const form = useForm({
    resolver: createSchemaResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const submitEmail = createSubmitHandler(form, async (body) => {
    await api.requestSignInCode({ body });
    onCodeSent(body.email);
  });

  return (
    <>
      <View className="gap-2">
        <Text role="heading" variant="display">
          Keep every bend.
        </Text>
        <Text color="muted">
          Record your rides and share the good roads. Sign in or join: no password needed.
        </Text>
      </View>
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        icon={Mail}
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      <FormError control={form.control} />
      <Button label="Send code" isLoading={form.formState.isSubmitting} onPress={submitEmail} />
      <View className="items-center">
        <Text variant="caption" color="muted" className="text-center">
          By continuing you agree to the community rules.
        </Text>
        <View className="flex-row flex-wrap justify-center">
          <Button {...legalPages.communityRules} variant="plain" size="pill" />
          <Button {...legalPages.privacy} variant="plain" size="pill" />
        </View>
      </View>
    </>
  );
}
