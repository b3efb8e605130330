import { View } from 'react-native';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useCategories } from './queries';

interface CategoryPickerProps {
  /** Null is "Uncategorized". When undefined, no row is selected. */
  selectedId?: string | null;
  onSelect: (categoryId: string | null) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function CategoryPicker({ selectedId, onSelect, onClose }: CategoryPickerProps) {
  const categories = useCategories();

  function selectCategory(categoryId: string | null) {
    onSelect(categoryId);
    onClose();
  }

  return (
    <Sheet title="Category" onClose={onClose}>
      <View role="radiogroup" aria-label="Categories">
        {categories.map(({ id, name, isSystem }) => {
          const categoryId = isSystem ? null : id;
          return (
            <ListRow
              key={id}
              label={name}
              isSelected={categoryId === selectedId}
              onPress={() => selectCategory(categoryId)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
