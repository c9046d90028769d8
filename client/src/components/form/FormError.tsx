import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Banner } from '../Banner';

/** Shows a submit failure that belongs to no single field. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="danger" message={message} /> : null;
}
