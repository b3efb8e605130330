import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { SPACING } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  /** When given, the row is a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
}

/** A row of a menu or of a list of choices. */
export function ListRow(props: ListRowProps) {
  const { label, onPress, description, icon, isSelected, isDestructive } = props;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'pen'} />}
      <View style={styles.texts}>
        <Text color={isDestructive ? 'danger' : 'ink'} isStrong={isSelected}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="secondary" color="inkSoft">
            {description}
          </Text>
        )}
      </View>
      {isSelected && <Icon name="check" color="pen" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.lg,
    minHeight: 52,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
