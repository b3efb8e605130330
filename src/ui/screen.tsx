import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from './bottom-bar';
import { SPACING } from './theme';

interface ScreenProps {
  /** The buttons of the bottom bar. */
  actions?: ReactNode;
}

/** Scrolling content with gutters, above an optional bottom bar. */
export function Screen({ actions, children }: PropsWithChildren<ScreenProps>) {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.xl + (actions ? 0 : insets.bottom);
  return (
    <View style={styles.screen}>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom }]}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      {actions && <BottomBar>{actions}</BottomBar>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
});
