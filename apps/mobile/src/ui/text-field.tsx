import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field, type FieldProps, useControlStyle } from './field';
import { CONTROL_HEIGHT, SPACING, useColors } from './theme';
import { TEXT_STYLES } from './typography';

export interface TextFieldProps
  extends Omit<FieldProps, 'focusRef'>, ComponentProps<typeof TextInput> {
  /** An icon button inside the trailing edge. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  accessory,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const controlStyle = useControlStyle(error);
  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          placeholderTextColor={colors.muted}
          {...inputProps}
          style={[
            controlStyle,
            styles.input,
            { color: colors.text, outlineColor: error ? colors.danger : colors.accent },
            inputProps.multiline && styles.multiline,
            accessory !== undefined && styles.withAccessory,
            style,
          ]}
        />
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // A line height shifts the text of a single-line input off centre on iOS.
  input: { ...TEXT_STYLES.input, lineHeight: undefined, padding: SPACING.md },
  multiline: { minHeight: 2 * CONTROL_HEIGHT, textAlignVertical: 'top' },
  withAccessory: { paddingRight: CONTROL_HEIGHT },
  accessory: { position: 'absolute', top: 0, bottom: 0, right: 2, justifyContent: 'center' },
});
