import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Text } from './text';
import { RADIUS, SPACING, usePalette } from './theme';

const DURATION_MS = { success: 2000, error: 5000 };

function ToastMessage({ message, background }: { message?: string; background: 'ink' | 'danger' }) {
  const palette = usePalette();
  return (
    <View style={[styles.toast, { backgroundColor: palette[background] }]}>
      <Text variant="secondary" color="paper" isStrong>
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastMessage message={text1} background="ink" />,
  error: ({ text1, isVisible }) =>
    isVisible && <ToastMessage message={text1} background="danger" />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} />;
}

export function showToast(message: string, type: keyof typeof DURATION_MS = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: DURATION_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

const styles = StyleSheet.create({
  toast: {
    borderRadius: RADIUS.control,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
