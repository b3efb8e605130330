import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { DATE_PATTERNS, formatDay, type Day } from '../../model/day';
import { parseTypedDate } from '../../model/typed-date';
import { TextField, type TextFieldProps } from '../../ui/field';
import { IconButton } from '../../ui/icon-button';
import { CalendarSheet } from './calendar-sheet';
import { useSettings } from './queries';

/** The keypads of each platform that have digits and date separators. */
const KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'phone-pad',
} as const);

interface DateFieldProps extends TextFieldProps {
  /** The text as typed, for `parseTypedDate`. */
  value: string;
  onChangeText: (text: string) => void;
}

/** A date that is typed in the user's date format, or picked from a calendar. */
export function DateField(props: DateFieldProps) {
  const { label, value, onChangeText } = props;
  const { dateFormat } = useSettings();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const typedDate = parseTypedDate(value, dateFormat);

  function openCalendar() {
    Keyboard.dismiss();
    setIsCalendarOpen(true);
  }

  function selectDay(day: Day) {
    setIsCalendarOpen(false);
    onChangeText(formatDay(day, dateFormat));
  }

  return (
    <>
      <TextField
        autoCorrect={false}
        keyboardType={KEYBOARD_TYPE}
        placeholder={DATE_PATTERNS[dateFormat]}
        {...props}
        accessory={
          <IconButton icon="calendar-outline" label={`${label} calendar`} onPress={openCalendar} />
        }
      />
      {isCalendarOpen && (
        <CalendarSheet
          title={label}
          selectedDay={typedDate.isValid ? typedDate.value : null}
          onSelect={selectDay}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
