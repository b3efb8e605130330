import { ScrollView, StyleSheet, View } from 'react-native';
import { foldCase } from '../../model/fold-text';
import type { Candidate } from '../../model/reading';
import { Chip } from '../../ui/chips';
import { SPACING } from '../../ui/theme';

interface CandidateChipsProps {
  fieldLabel: string;
  candidates: Candidate<string>[];
  currentValue: string;
  /** Scrolls sideways instead of wrapping, for values so long that each would take a row. */
  isSingleRow?: boolean;
  onSelect: (candidate: Candidate<string>) => void;
}

/** The scan's other values for a field. */
export function CandidateChips(props: CandidateChipsProps) {
  const { fieldLabel, candidates, currentValue, isSingleRow, onSelect } = props;
  const alternatives = candidates.filter(({ value }) => foldCase(value) !== foldCase(currentValue));
  if (alternatives.length === 0) return null;
  const chips = (
    <View
      role="group"
      aria-label={`Other readings of ${fieldLabel}`}
      style={[styles.chips, !isSingleRow && styles.wrapped]}
    >
      {alternatives.map((candidate, index) => (
        <Chip
          key={index}
          role="button"
          label={candidate.value}
          onPress={() => onSelect(candidate)}
        />
      ))}
    </View>
  );
  if (!isSingleRow) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm },
  wrapped: { flexWrap: 'wrap' },
});
