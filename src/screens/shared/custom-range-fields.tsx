import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DATE_PATTERNS, formatDay, type DayRange } from '../../model/day';
import { parseTypedRange, type TypedRange } from '../../model/typed-range';
import { SPACING } from '../../ui/theme';
import { DateField } from './date-field';
import { useSettings } from './queries';

const FIELDS = [
  { name: 'from', label: 'From' },
  { name: 'to', label: 'To' },
] as const;

/** The width of a date and its calendar button at the default text size. */
const MIN_FIELD_WIDTH = 172;

interface CustomRangeFieldsProps {
  /** Fills the fields when they mount. After that they keep what the user types. */
  range: DayRange | null;
  /** Receives null while the typed range is invalid. */
  onChange: (range: DayRange | null) => void;
}

export function CustomRangeFields({ range, onChange }: CustomRangeFieldsProps) {
  const { dateFormat } = useSettings();
  const { fontScale } = useWindowDimensions();
  const [focusedName, setFocusedName] = useState<keyof DayRange | null>(null);
  const [typedRange, setTypedRange] = useState<TypedRange>({
    from: range ? formatDay(range.from, dateFormat) : '',
    to: range ? formatDay(range.to, dateFormat) : '',
  });
  const { messages } = parseTypedRange(typedRange, dateFormat);
  const isHalfTyped =
    focusedName !== null && typedRange[focusedName].length < DATE_PATTERNS[dateFormat].length;

  function changeText(name: keyof DayRange, text: string) {
    const nextTypedRange = { ...typedRange, [name]: text };
    setTypedRange(nextTypedRange);
    onChange(parseTypedRange(nextTypedRange, dateFormat).range);
  }

  return (
    <View style={styles.fields}>
      {FIELDS.map(({ name, label }) => (
        <View key={name} style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
          <DateField
            label={label}
            value={typedRange[name]}
            error={isHalfTyped ? undefined : messages[name]}
            onChangeText={(text) => changeText(name, text)}
            onFocus={() => setFocusedName(name)}
            onBlur={() => setFocusedName(null)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
