import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../ui/theme';

/** Buttons side by side, which wrap when they don't fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
