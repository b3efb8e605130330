import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { EARLIEST_DAY, getLocalDay, getYear, type Day } from '../../model/day';
import { Sheet } from '../../ui/sheet';
import { SPACING } from '../../ui/theme';
import { useSettings } from './queries';
import { useServices } from './services';

registerTranslation('en', en);

interface CalendarSheetProps {
  title: string;
  selectedDay: Day | null;
  onSelect: (day: Day) => void;
  onClose: () => void;
}

/** A date-time without an offset is local. Noon exists on every day, whereas midnight may not. */
function getLocalNoon(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

export function CalendarSheet({ title, selectedDay, onSelect, onClose }: CalendarSheetProps) {
  const { dateFormat } = useSettings();
  const today = getLocalDay(useServices().system.getNow());
  const endYear = getYear(today) + 1;
  const isSelectionInRange =
    selectedDay !== null && selectedDay >= EARLIEST_DAY && getYear(selectedDay) <= endYear;
  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale="en"
          date={getLocalNoon(isSelectionInRange ? selectedDay : today)}
          startYear={getYear(EARLIEST_DAY)}
          endYear={endYear}
          startWeekOnMonday={dateFormat === 'dmy'}
          onChange={({ date }) => date && onSelect(getLocalDay(date))}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { flexShrink: 1, height: 420, marginHorizontal: SPACING.xs },
});
