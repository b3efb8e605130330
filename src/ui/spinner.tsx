import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from './text';
import { SPACING, usePalette } from './theme';

export function Spinner({ label }: { label: string }) {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label} color={palette.pen} size="large" />
      <Text aria-hidden color="inkSoft">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.md,
    justifyContent: 'center',
    padding: SPACING.lg,
  },
});
