import { LIMITS } from '@bendline/core/limits';
import { commentInputSchema, type PostComment } from '@bendline/core/schemas/comment';
import Send from 'lucide-react-native/icons/send-horizontal';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormError } from '../../components/form/FormError';
import { FormField } from '../../components/form/FormField';
import { createSchemaResolver } from '../../components/form/schema-resolver';
import { createSubmitHandler } from '../../components/form/submit-handler';
import { useDiscardGuard } from '../../components/form/use-discard-guard';
import { IconButton } from '../../components/IconButton';
import { ScreenFooter } from '../../components/Screen';
import { useSendComment } from './use-send-comment';

const MIN_LENGTH_WITH_COUNTER = 400;

const commentFormSchema = commentInputSchema.pick({ text: true });

interface CommentFormProps {
  postId: string;
  listedComments: readonly PostComment[];
  onSent: () => void;
}

export function CommentForm({ postId, listedComments, onSent }: CommentFormProps) {
  const form = useForm({ resolver: createSchemaResolver(commentFormSchema), defaultValues: { text: '' } });
  const draftText = useWatch({ control: form.control, name: 'text' }).trim();
  const sendComment = useSendComment(postId, listedComments);
  useDiscardGuard(draftText !== '' && !form.formState.isSubmitting);

  const submitComment = createSubmitHandler(form, async ({ text }) => {
    await sendComment(text);
    // Text that was typed during the request stays in the input.
    if (form.getValues('text').trim() === text) form.reset();
    onSent();
  });

  return (
    <ScreenFooter>
      <FormError control={form.control} />
      <FormField
        control={form.control}
        name="text"
        label="Your comment"
        isLabelHidden={draftText.length < MIN_LENGTH_WITH_COUNTER}
        placeholder="Add a comment"
        characterLimit={LIMITS.commentLength}
        multiline
        isCompact
        trailing={
          <View className="self-end">
            <IconButton
              icon={Send}
              label="Send comment"
              color="accentText"
              isDisabled={draftText === '' || form.formState.isSubmitting}
              onPress={submitComment}
            />
          </View>
        }
      />
    </ScreenFooter>
  );
}
