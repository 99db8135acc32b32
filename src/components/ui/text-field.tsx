import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';

import { FieldMessage } from './field-message';
import { Input, type InputProps } from './input';
import { Text } from './text';

interface TextFieldProps extends InputProps {
  label: string;
  errorMessage?: string;
}

export function TextField({ label, errorMessage, ...props }: TextFieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Input aria-label={label} isInvalid={errorMessage !== undefined} {...props} />
      <FieldMessage message={errorMessage} />
    </View>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A failed submit focuses the first invalid field, which scrolls it into view. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}
