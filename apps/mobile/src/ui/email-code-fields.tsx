import { CODE_LIFETIME_MINUTES, codeSchema } from '@visa-timeline/core/api/auth';
import { findSchemaError } from '@visa-timeline/core/api/validation';
import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from './text-field';

export function EmailField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="send"
      {...props}
    />
  );
}

interface CodeFieldProps extends Pick<TextFieldProps, 'error' | 'autoFocus'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Called on the return key, and as soon as the text is a whole code. */
  onSubmit: (text: string) => void;
}

export function CodeField({ onChangeText, onSubmit, ...props }: CodeFieldProps): ReactNode {
  function handleChangeText(text: string): void {
    onChangeText(text);
    if (!findSchemaError(codeSchema, text)) onSubmit(text);
  }

  return (
    <TextField
      {...props}
      label="Code"
      hint={`It works for ${CODE_LIFETIME_MINUTES} minutes.`}
      inputMode="numeric"
      autoComplete="one-time-code"
      onChangeText={handleChangeText}
      onSubmitEditing={() => onSubmit(props.value)}
    />
  );
}
