import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Field, type FieldProps, useControlStyle } from './field';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { SPACING } from './theme';
import { Touchable } from './touchable';

interface SelectFieldProps extends FieldProps {
  valueLabel: string | null;
  placeholder: string;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField({
  valueLabel,
  placeholder,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const controlStyle = useControlStyle(fieldProps.error);
  const text = valueLabel ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        role="button"
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        style={[controlStyle, { padding: SPACING.md }]}
      >
        <Row justify="space-between">
          <Text variant="input" color={valueLabel === null ? 'muted' : 'text'}>
            {text}
          </Text>
          <Icon icon={ChevronDown} color="muted" />
        </Row>
      </Touchable>
    </Field>
  );
}
