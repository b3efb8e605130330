import { ScrollView, StyleSheet } from 'react-native';
import type { Candidate } from '../../model/reading';
import { Chip } from '../../ui/chips';
import { SPACING } from '../../ui/theme';

interface CandidateChipsProps {
  fieldLabel: string;
  candidates: Candidate<string>[];
  currentValue: string;
  onSelect: (candidate: Candidate<string>) => void;
}

/** The scan's other values for a field, on one row so that the fields below stay in view. */
export function CandidateChips(props: CandidateChipsProps) {
  const { fieldLabel, candidates, currentValue, onSelect } = props;
  const alternatives = candidates.filter(({ value }) => value !== currentValue);
  if (alternatives.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={`Other readings of ${fieldLabel}`}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
      style={styles.row}
    >
      {alternatives.map((candidate, index) => (
        <Chip
          key={index}
          role="button"
          label={candidate.value}
          onPress={() => onSelect(candidate)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginTop: SPACING.xs },
  chips: { gap: SPACING.sm },
});
