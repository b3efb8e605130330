import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from './bottom-bar';
import { IconButton } from './icon-button';
import { Text } from './text';
import { SPACING, useAppTheme } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** The buttons pinned below the scrolling content. */
  actions?: ReactNode;
  /** False when the content is a virtualised list, which scrolls itself. */
  isScrollable?: boolean;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet(props: PropsWithChildren<SheetProps>) {
  const { title, onClose, actions, isScrollable = true, children } = props;
  const { palette, paperTheme } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      navigationBarTranslucent
      statusBarTranslucent
      transparent
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: paperTheme.colors.backdrop }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.fill, { minHeight: insets.top + SPACING.xl }]}
        />
        <View
          style={[
            styles.sheet,
            { backgroundColor: palette.paper, paddingBottom: actions ? 0 : insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="title" style={styles.fill}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" color="inkSoft" onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {actions && <BottomBar>{actions}</BottomBar>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderTopLeftRadius: SPACING.lg, borderTopRightRadius: SPACING.lg, flexShrink: 1 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  content: { gap: SPACING.lg, paddingBottom: SPACING.lg, paddingHorizontal: SPACING.lg },
});
