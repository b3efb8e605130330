import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { SPACING, usePalette } from './theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View style={styles.container}>
      <Text variant="secondary" isAmount>
        {label}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: palette.rule }]}
      >
        <View style={{ backgroundColor: palette.pen, width: `${percent}%` }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  track: { borderRadius: 3, flexDirection: 'row', height: 6, overflow: 'hidden' },
});
