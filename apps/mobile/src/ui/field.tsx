import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Column } from './layout';
import { Caption, Text } from './text';
import { CONTROL_HEIGHT, RADIUS, useColors } from './theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The outline that text fields and select fields share. */
export function useControlStyle(
  error: string | undefined,
): Pick<
  ViewStyle,
  'minHeight' | 'borderWidth' | 'borderRadius' | 'borderColor' | 'backgroundColor'
> {
  const colors = useColors();
  return {
    minHeight: CONTROL_HEIGHT,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: error ? colors.danger : colors.controlBorder,
    backgroundColor: colors.surface,
  };
}

export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column style={{ gap: 6 }}>
      <Text variant="bodyStrong">{label}</Text>
      {children}
      {error ? (
        <Caption role="alert" aria-live="assertive" color="danger">
          {error}
        </Caption>
      ) : null}
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </Column>
  );
}
