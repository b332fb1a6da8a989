import { type ReactNode, use, useEffect, useRef } from 'react';
import type { TextInputInstance } from 'react-native';
import { IsSheetShownContext } from './sheet';
import { TextField, type TextFieldProps } from './text-field';

/**
 * Takes the focus once its sheet is shown. `autoFocus` acts too early: the modal has not yet
 * recorded which control gets the focus back when it closes.
 */
export function SheetTextField(props: TextFieldProps): ReactNode {
  const ref = useRef<TextInputInstance>(null);
  const isSheetShown = use(IsSheetShownContext);
  useEffect(() => {
    if (isSheetShown) ref.current?.focus();
  }, [isSheetShown]);
  return <TextField {...props} ref={ref} />;
}
