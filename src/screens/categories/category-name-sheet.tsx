import { useState } from 'react';
import { parseCategoryName, type Category } from '../../model/category';
import { getUserMessage, UserFacingError } from '../../model/errors';
import { appendCategory, renameCategory } from '../../storage/categories';
import { MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/field';
import { Sheet } from '../../ui/sheet';
import { showToast } from '../../ui/toast';
import { useCategories, useInvalidateQueries } from '../shared/queries';
import { useServices } from '../shared/services';
import { useAction } from '../shared/use-action';

interface CategoryNameSheetProps {
  /** The category to rename. Without it, the sheet adds one. */
  category?: Category;
  onClose: () => void;
}

export function CategoryNameSheet({ category, onClose }: CategoryNameSheetProps) {
  const { db, system } = useServices();
  const otherCategories = useCategories().filter(({ id }) => id !== category?.id);
  const invalidateQueries = useInvalidateQueries();
  const [typedName, setTypedName] = useState(category?.name ?? '');
  const saveAction = useAction(async () => {
    const name = parseCategoryName(typedName, otherCategories);
    if (!name.isValid) throw new UserFacingError(name.message);
    if (category) await renameCategory(db, category.id, name.value);
    else await appendCategory(db, system.createId(), name.value);
    await invalidateQueries('categories');
    onClose();
    showToast(category ? 'Category renamed' : 'Category added');
  });

  return (
    <Sheet
      title={category ? 'Rename category' : 'New category'}
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" variant="text" onPress={onClose} />
          <Button label="Save" onPress={() => saveAction.run()} style={MAIN_ACTION_STYLE} />
        </>
      }
    >
      <TextField
        label="Name"
        value={typedName}
        error={
          saveAction.error
            ? getUserMessage(saveAction.error, "Couldn't save the category")
            : undefined
        }
        autoFocus
        returnKeyType="done"
        onChangeText={(text) => {
          setTypedName(text);
          if (saveAction.error) saveAction.clearError();
        }}
        onSubmitEditing={() => saveAction.run()}
      />
    </Sheet>
  );
}
