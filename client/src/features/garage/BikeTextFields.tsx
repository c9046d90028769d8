import type { UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { FormField } from '../../components/form/FormField';
import type { BikeFormOutput, BikeFormValues } from './bike-form-schema';

export function BikeTextFields({ form }: { form: UseFormReturn<BikeFormValues, unknown, BikeFormOutput> }) {
  const { control, setFocus } = form;

  return (
    <>
      <FormField
        control={control}
        name="make"
        label="Make"
        placeholder="e.g. Triumph"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('model')}
      />
      <FormField
        control={control}
        name="model"
        label="Model"
        placeholder="e.g. Street Triple"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('year')}
      />
      <View className="flex-row gap-3">
        <FormField
          control={control}
          name="year"
          label="Year"
          placeholder="e.g. 2019"
          inputMode="numeric"
          className="flex-1"
        />
        <FormField
          control={control}
          name="engineCc"
          label="Engine (cc)"
          placeholder="Optional"
          inputMode="numeric"
          className="flex-1"
        />
      </View>
      <FormField
        control={control}
        name="nickname"
        label="Nickname"
        placeholder="Optional"
        autoCapitalize="words"
        enterKeyHint="done"
      />
    </>
  );
}
