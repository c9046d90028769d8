import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError, getErrorMessage } from '../../api/api-error';

/** Validates, then runs `submit`. A failure shows beside its field, or else in `FormError`; typed values stay. */
export function createSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submit: (values: Output) => Promise<unknown>,
): () => void {
  const submitForm = form.handleSubmit(async (values) => {
    try {
      await submit(values);
    } catch (error) {
      const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
        ([name]) => name in form.getValues(),
      );
      for (const [name, message] of fieldErrors) form.setError(name as Path<Values>, { message });
      if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
    }
  });
  return () => void submitForm();
}
