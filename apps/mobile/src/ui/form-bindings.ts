import {
  type Control,
  type FieldValues,
  type Path,
  type PathValue,
  type RefCallBack,
  useController,
  type UseControllerProps,
} from 'react-hook-form';

interface ChoiceBinding<Value> {
  focusRef: RefCallBack;
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

interface TextBinding {
  /** Lets the form focus the first invalid field. */
  ref: RefCallBack;
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

/** Returns the props that connect a choice field to a react-hook-form field. */
export function useChoiceBinding<Values extends FieldValues, Name extends Path<Values>>(
  control: Control<Values>,
  name: Name,
  rules?: UseControllerProps<Values, Name>['rules'],
): ChoiceBinding<PathValue<Values, Name>> {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange } = field;
  return { focusRef: ref, value, onChange, error: fieldState.error?.message };
}

/** Returns the props that connect a text or date field to a react-hook-form field. */
export function useTextBinding<Values extends FieldValues, Name extends Path<Values>>(
  control: Control<Values>,
  name: Name,
  rules?: UseControllerProps<Values, Name>['rules'],
): TextBinding {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange } = field;
  return { ref, value, onChangeText: onChange, error: fieldState.error?.message };
}
