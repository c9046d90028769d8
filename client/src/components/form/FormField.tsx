import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Field, type FieldProps } from '../Field';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
