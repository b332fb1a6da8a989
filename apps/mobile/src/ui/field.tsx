import { type ReactNode, type Ref, use, useImperativeHandle, useRef } from 'react';
import { type HostInstance, View, type ViewStyle } from 'react-native';
import { ScrollToViewContext } from './scroll-area';
import { Caption, Text } from './text';
import { CONTROL_HEIGHT, RADIUS, useColors } from './theme';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Lets a form scroll to a field that has no text input to focus. */
  focusRef?: Ref<{ focus: () => void }>;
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
  focusRef,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const viewRef = useRef<HostInstance>(null);
  const scrollToView = use(ScrollToViewContext);
  useAnnouncement(error);
  useImperativeHandle(focusRef, () => ({
    focus: () => viewRef.current && scrollToView?.(viewRef.current),
  }));
  return (
    <View ref={viewRef} collapsable={false} style={{ gap: 6 }}>
      <Text variant="bodyStrong">{label}</Text>
      {children}
      {error ? (
        <Caption role="alert" color="danger">
          {error}
        </Caption>
      ) : null}
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </View>
  );
}
