import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ProviderProps } from 'react-native-paper';
import type { IconName } from './icon';

/** Paper's default icons are unnamed images to a screen reader. Their buttons carry the names. */
export const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, color, size }) => (
    <MaterialCommunityIcons aria-hidden name={name as IconName} color={color} size={size} />
  ),
};
