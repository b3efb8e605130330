import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, usePalette } from './theme';
import { Touchable } from './touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text';
  icon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Replaces Paper's button, whose label is cut to one line at large text sizes. */
export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'filled', icon, isDestructive, isDisabled, isBusy } = props;
  const palette = usePalette();
  const accentColor = isDestructive ? 'danger' : 'pen';
  const labelColor = variant === 'filled' ? 'paper' : accentColor;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        variant === 'filled' && [styles.filled, { backgroundColor: palette[accentColor] }],
        variant === 'outlined' && [styles.outlined, { borderColor: palette.outline }],
        props.style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[labelColor]} />}
      {!isBusy && icon && <Icon name={icon} color={labelColor} size={22} />}
      <Text isStrong color={labelColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  filled: { minHeight: 52 },
  outlined: { borderWidth: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});
