import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { SPACING, usePalette } from '../../ui/theme';

interface SectionHeadingProps {
  title: string;
  description?: string;
}

export const SectionHeading = memo(function SectionHeading({
  title,
  description,
}: SectionHeadingProps) {
  const palette = usePalette();
  return (
    <View
      style={[styles.heading, { backgroundColor: palette.desk, borderBottomColor: palette.rule }]}
    >
      <Text role="heading" variant="secondary" isStrong>
        {title}
      </Text>
      {description !== undefined && (
        <Text variant="caption" color="inkSoft">
          {description}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
