import { StyleSheet, View } from 'react-native';
import type { Point } from '../../model/geometry';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { SPACING, usePalette } from '../../ui/theme';

const STEP = 4;
const DIRECTIONS = [
  { label: 'Move left', icon: 'arrow-left', offset: { x: -STEP, y: 0 } },
  { label: 'Move up', icon: 'arrow-up', offset: { x: 0, y: -STEP } },
  { label: 'Move down', icon: 'arrow-down', offset: { x: 0, y: STEP } },
  { label: 'Move right', icon: 'arrow-right', offset: { x: STEP, y: 0 } },
] as const;

interface NudgeButtonsProps {
  /** The name of the corner that the buttons move. */
  label: string;
  onNudge: (offset: Point) => void;
}

/** The button equivalent of dragging a corner. */
export function NudgeButtons({ label, onNudge }: NudgeButtonsProps) {
  const { paper } = usePalette();
  return (
    <View style={[styles.container, { backgroundColor: paper }]}>
      <Text aria-live="polite" variant="caption" color="inkSoft">
        {label}
      </Text>
      <View style={styles.buttons}>
        {DIRECTIONS.map(({ offset, ...buttonProps }) => (
          <IconButton key={buttonProps.label} {...buttonProps} onPress={() => onNudge(offset)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingTop: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
});
