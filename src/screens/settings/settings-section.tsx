import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { SPACING, usePalette } from '../../ui/theme';

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>) {
  const palette = usePalette();
  return (
    <View style={[styles.section, { backgroundColor: palette.paper, borderColor: palette.rule }]}>
      <Text role="heading" aria-level={2} variant="title">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderTopWidth: StyleSheet.hairlineWidth,
    gap: SPACING.lg,
    marginHorizontal: -SPACING.lg,
    padding: SPACING.lg,
  },
});
