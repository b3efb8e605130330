import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING, usePalette } from './theme';

const TOOTH_WIDTH = 14;

/** The paper card with a torn lower edge that holds totals. */
export function Slip({ children }: PropsWithChildren) {
  const { paper } = usePalette();
  const toothCount = Math.ceil(useWindowDimensions().width / TOOTH_WIDTH);
  return (
    <View>
      <View style={[styles.body, { backgroundColor: paper }]}>{children}</View>
      <View aria-hidden style={styles.edge}>
        {Array.from({ length: toothCount }, (_, index) => (
          <View key={index} style={[styles.tooth, { borderTopColor: paper }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    borderTopLeftRadius: RADIUS.thumbnail,
    borderTopRightRadius: RADIUS.thumbnail,
    gap: SPACING.xs,
    padding: SPACING.lg,
  },
  edge: { flexDirection: 'row', overflow: 'hidden' },
  tooth: {
    borderLeftColor: 'transparent',
    borderLeftWidth: TOOTH_WIDTH / 2,
    borderRightColor: 'transparent',
    borderRightWidth: TOOTH_WIDTH / 2,
    borderTopWidth: TOOTH_WIDTH / 2,
  },
});
