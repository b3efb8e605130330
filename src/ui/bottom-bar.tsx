import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, usePalette } from './theme';

/** The style of the button that fills the bar's remaining width. */
export const MAIN_ACTION_STYLE = { flexGrow: 1 } as const;

/** Holds a screen's main action above the safe area. Children wrap when they don't fit. */
export function BottomBar({ children }: PropsWithChildren) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: palette.paper,
          borderTopColor: palette.rule,
          paddingBottom: insets.bottom + SPACING.md,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
