import { LIMITS } from '@bendline/core/limits';
import { commentInputSchema, type CommentInput } from '@bendline/core/schemas/comment';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import Send from 'lucide-react-native/icons/send-horizontal';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useRuntime } from '../../app-shell/runtime-context';
import { FormError } from '../../components/form/FormError';
import { FormField } from '../../components/form/FormField';
import { createSchemaResolver } from '../../components/form/schema-resolver';
import { createSubmitHandler } from '../../components/form/submit-handler';
import { IconButton } from '../../components/IconButton';
import { ScreenFooter } from '../../components/Screen';
import { addCachedComment } from './comment-cache';

const MIN_INPUT_HEIGHT = 44;
const MAX_LINE_COUNT = 3;

const commentFormSchema = commentInputSchema.pick({ text: true });

interface CommentFormProps {
  postId: string;
  onSent: () => void;
}

export function CommentForm({ postId, onSent }: CommentFormProps) {
  const { api, queryClient } = useRuntime();
  const form = useForm({ resolver: createSchemaResolver(commentFormSchema), defaultValues: { text: '' } });
  const isEmpty = useWatch({ control: form.control, name: 'text' }).trim() === '';
  const mutation = useMutation({
    mutationFn: (body: CommentInput) => api.createComment({ params: { id: postId }, body }),
  });
  const failedComment = mutation.isError ? mutation.variables : undefined;

  const submitComment = createSubmitHandler(form, async ({ text }) => {
    // A retry reuses the id, because the failed request may have reached the server.
    const id = failedComment?.text === text ? failedComment.id : randomUUID();
    addCachedComment(queryClient, await mutation.mutateAsync({ id, text }));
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
        isLabelHidden={isEmpty}
        placeholder="Add a comment"
        characterLimit={LIMITS.commentLength}
        multiline
        numberOfLines={isEmpty ? 1 : MAX_LINE_COUNT}
        style={{ minHeight: MIN_INPUT_HEIGHT }}
        trailing={
          <View className="self-end">
            <IconButton
              icon={Send}
              label="Send comment"
              color="accentText"
              isDisabled={isEmpty || form.formState.isSubmitting}
              onPress={submitComment}
            />
          </View>
        }
      />
    </ScreenFooter>
  );
}
