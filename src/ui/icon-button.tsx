import { StyleSheet } from 'react-native';
import type { Palette } from '../model/palette';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { SPACING } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** Shows `label` beneath the icon. */
  hasCaption?: boolean;
  color?: keyof Palette;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, hasCaption, color = 'pen', isDisabled } = props;
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={color} />
      {hasCaption && (
        <Text variant="caption" color={color} isStrong>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
