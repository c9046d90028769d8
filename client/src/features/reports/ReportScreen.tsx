import { LIMITS } from '@bendline/core/limits';
import { reportInputSchema, type ReportInput } from '@bendline/core/schemas/report';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useController, useForm } from 'react-hook-form';
import { navigateBack } from '../../app-shell/navigation';
import { NotFoundScreen } from '../../app-shell/NotFoundScreen';
import { useApi } from '../../app-shell/runtime-context';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { FormField } from '../../components/form/FormField';
import { createSchemaResolver } from '../../components/form/schema-resolver';
import { createSubmitHandler } from '../../components/form/submit-handler';
import { useDiscardGuard } from '../../components/form/use-discard-guard';
import { Header } from '../../components/Header';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useLegalPages } from '../auth/use-legal-pages';
import { ReasonPicker } from './ReasonPicker';
import { reportTargetSchema, type ReportTarget } from './report-target';

const TARGET_NOUNS: Record<ReportTarget['targetType'], string> = {
  post: 'post',
  comment: 'comment',
  user: 'rider',
};

function ReportForm({ target }: { target: ReportTarget }) {
  const api = useApi();
  const navigation = useNavigation();
  const { communityRules } = useLegalPages();
  const noun = TARGET_NOUNS[target.targetType];
  const form = useForm({
    resolver: createSchemaResolver(reportInputSchema),
    defaultValues: { ...target, id: randomUUID(), details: '' },
  });
  const reason = useController({ control: form.control, name: 'reason' });
  const disableGuard = useDiscardGuard(form.formState.dirtyFields.details === true);
  const { mutateAsync: sendReport } = useMutation({
    mutationFn: (body: ReportInput) => api.createReport({ body }),
  });

  const submitReport = createSubmitHandler(form, async (report) => {
    await sendReport(report);
    showToast('Report sent. Thanks for telling us.');
    disableGuard();
    if (navigation.isFocused()) navigateBack();
  });

  return (
    <Screen>
      <Header title={`Report ${noun}`} isModal />
      <ScreenScrollView>
        <Text color="muted">{`What's wrong with this ${noun}? The rider isn't told who sent the report.`}</Text>
        <ReasonPicker value={reason.field.value} onChange={reason.field.onChange} />
        <FormField
          control={form.control}
          name="details"
          label="Details (optional)"
          placeholder="Anything that helps us understand"
          characterLimit={LIMITS.reportDetailsLength}
          multiline
        />
        <Button {...communityRules} variant="plain" size="pill" />
      </ScreenScrollView>
      <ScreenFooter>
        {reason.fieldState.error?.message !== undefined && (
          <Banner tone="danger" message={reason.fieldState.error.message} />
        )}
        <FormError control={form.control} />
        <Button label="Send report" isLoading={form.formState.isSubmitting} onPress={submitReport} />
      </ScreenFooter>
    </Screen>
  );
}

export function ReportScreen() {
  const target = reportTargetSchema.safeParse(useLocalSearchParams());
  return target.success ? <ReportForm target={target.data} /> : <NotFoundScreen />;
}
