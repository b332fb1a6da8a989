import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { IconButton } from './button';
import type { DatePickerButtonProps } from './date-picker-button';

export function DatePickerButton({
  label,
  value,
  maxDate,
  onChange,
}: DatePickerButtonProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <View>
      {/* The browser anchors its picker to this input. */}
      <input
        ref={inputRef}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={value ?? ''}
        max={maxDate}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          opacity: 0,
          colorScheme: 'light dark',
        }}
      />
      <IconButton icon={Calendar} label={label} onPress={() => inputRef.current?.showPicker()} />
    </View>
  );
}
