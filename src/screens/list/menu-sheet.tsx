import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import type { AppNavigation } from '../shared/routes';

const MENU_ITEMS = [
  { routeName: 'Export', icon: 'export-variant' },
  { routeName: 'Summary', icon: 'chart-bar' },
  { routeName: 'Categories', icon: 'tag-outline' },
  { routeName: 'Settings', icon: 'cog-outline' },
] as const;

export function MenuSheet({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation<AppNavigation>();
  return (
    <Sheet title="Menu" onClose={onClose}>
      <View>
        {MENU_ITEMS.map(({ routeName, icon }) => (
          <ListRow
            key={routeName}
            label={routeName}
            icon={icon}
            onPress={() => {
              onClose();
              navigation.navigate(routeName);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
