import { Chip } from '../../ui/chips';
import { useCategories } from './queries';

interface CategoryChipsProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** One checkbox for each category, for use inside a `ChipGroup`. */
export function CategoryChips({ selectedIds, onChange }: CategoryChipsProps) {
  function toggleCategory(toggledId: string) {
    const otherIds = selectedIds.filter((id) => id !== toggledId);
    onChange(selectedIds.includes(toggledId) ? otherIds : [...otherIds, toggledId]);
  }

  return useCategories().map(({ id, name }) => (
    <Chip
      key={id}
      role="checkbox"
      label={name}
      isSelected={selectedIds.includes(id)}
      onPress={() => toggleCategory(id)}
    />
  ));
}
