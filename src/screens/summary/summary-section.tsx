import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, usePalette } from '../../ui/theme';

export function SummarySection({ title, children }: PropsWithChildren<{ title: string }>) {
  const palette = usePalette();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="secondary" isStrong>
        {title}
      </Text>
      <View style={[styles.rows, { backgroundColor: palette.paper }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  rows: {
    borderRadius: RADIUS.thumbnail,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
