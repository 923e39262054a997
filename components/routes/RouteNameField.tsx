import type { TextInputProps } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import type { RouteNameForm } from '@/hooks/useRouteNameForm';

interface RouteNameFieldProps extends Pick<TextInputProps, 'autoFocus' | 'submitBehavior' | 'onSubmitEditing'> {
  form: RouteNameForm;
}

export function RouteNameField({ form, ...inputProps }: RouteNameFieldProps) {
  return (
    <TextField
      label="Route name"
      value={form.text}
      errorMessage={form.errorMessage}
      autoCorrect={false}
      clearButtonMode="while-editing"
      returnKeyType="done"
      onChangeText={form.setText}
      {...inputProps}
    />
  );
}
