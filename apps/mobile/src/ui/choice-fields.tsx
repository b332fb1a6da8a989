import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from './chip';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Caption, Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './touchable';

export interface Option<T> {
  value: T;
  label: string;
  description?: string;
}

export interface ChoiceProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
}

export function buildOptions<T extends string>(
  values: readonly T[],
  labels?: Record<T, string>,
): Option<T>[] {
  return values.map((value) => ({ value, label: labels?.[value] ?? value }));
}

/** One choice among short labels. */
export function ChipsField<T>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceProps<T> & FieldProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <ChipRow role="radiogroup" aria-label={fieldProps.label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

/** One choice among long labels, or labels with a description. */
export function RadioList<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactNode {
  const colors = useColors();
  return (
    <Column gap="sm" role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const colorStyle = isSelected
          ? { backgroundColor: colors.accentSoft, borderColor: colors.accent }
          : { backgroundColor: colors.surface, borderColor: colors.border };
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, colorStyle]}
          >
            <Row gap="md">
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'accent' : 'controlBorder'}
              />
              <Column fill>
                <Text variant={option.description ? 'bodyStrong' : 'body'}>{option.label}</Text>
                {option.description ? <Caption>{option.description}</Caption> : null}
              </Column>
            </Row>
          </Touchable>
        );
      })}
    </Column>
  );
}

export function RadioField<T>({
  hint,
  error,
  focusRef,
  ...props
}: ChoiceProps<T> & FieldProps): ReactNode {
  return (
    <Field label={props.label} hint={hint} error={error} focusRef={focusRef}>
      <RadioList {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  option: { padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.control },
});
