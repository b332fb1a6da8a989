import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type CalendarDate, toLocalDate } from '@visa-timeline/core/dates/calendar-date';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Button, IconButton } from './button';
import { Sheet } from './sheet';
import { useColors } from './theme';

export interface DatePickerButtonProps {
  label: string;
  value: CalendarDate | null;
  maxDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

// Noon exists on every local date, whatever daylight saving does.
function toLocalNoon(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function DatePickerButton({
  label,
  value,
  maxDate,
  onChange,
}: DatePickerButtonProps): ReactNode {
  const colors = useColors();
  const [selection, setSelection] = useState<Date | null>(null);
  const maximumDate = maxDate ? toLocalNoon(maxDate) : undefined;

  function confirmDate(date: Date): void {
    setSelection(null);
    onChange(toLocalDate(date));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const initialDate = toLocalNoon(value ?? toLocalDate(new Date()));
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        value: initialDate,
        maximumDate,
        onValueChange: (_event, date) => confirmDate(date),
      });
    } else {
      setSelection(initialDate);
    }
  }

  return (
    <>
      <IconButton icon={Calendar} label={label} onPress={openPicker} />
      {selection && (
        <Sheet
          title="Pick a date"
          onClose={() => setSelection(null)}
          footer={<Button label="Done" onPress={() => confirmDate(selection)} />}
        >
          <DateTimePicker
            mode="date"
            display="inline"
            value={selection}
            maximumDate={maximumDate}
            accentColor={colors.accent}
            onValueChange={(_event, date) => setSelection(date)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
