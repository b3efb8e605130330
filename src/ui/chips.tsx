import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, usePalette } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
}

export function Chip({ label, onPress, role = 'radio', isSelected = false }: ChipProps) {
  const palette = usePalette();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected ? palette.penSoft : palette.paper,
          borderColor: isSelected ? palette.pen : palette.outline,
        },
      ]}
    >
      {isSelected && <Icon name="check" color="pen" size={18} />}
      {!isSelected && role === 'checkbox' && <Icon name="checkbox-blank-outline" size={18} />}
      <Text variant="secondary" color={isSelected ? 'pen' : 'ink'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  role?: 'radiogroup' | 'group';
}

export function ChipGroup({
  label,
  role = 'radiogroup',
  children,
}: PropsWithChildren<ChipGroupProps>) {
  return (
    <View style={styles.group}>
      <Text variant="secondary" isStrong>
        {label}
      </Text>
      <View role={role} aria-label={label} style={styles.chips}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
  group: { gap: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
