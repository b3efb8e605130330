import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Category } from '../../model/category';
import { countReceiptsByCategory, moveCategory } from '../../storage/categories';
import { MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { SPACING } from '../../ui/theme';
import { useCategories, useInvalidateQueries } from '../shared/queries';
import { useServices } from '../shared/services';
import { useAction } from '../shared/use-action';
import { CategoryNameSheet } from './category-name-sheet';
import { CategoryRow } from './category-row';
import { DeleteCategoryDialog } from './delete-category-dialog';

type OpenSheet = { kind: 'add' } | { kind: 'rename' | 'delete'; category: Category };

export function CategoriesScreen() {
  const { db } = useServices();
  const categories = useCategories();
  const invalidateQueries = useInvalidateQueries();
  const [isReordering, setIsReordering] = useState(false);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const { data: receiptCounts } = useQuery({
    queryKey: ['receipts', 'countsByCategory'],
    queryFn: () => countReceiptsByCategory(db),
  });
  const moveAction = useAction(async ({ id, targetIndex }: { id: string; targetIndex: number }) => {
    await moveCategory(db, id, targetIndex);
    await invalidateQueries('categories');
  }, "Couldn't move the category");
  if (!receiptCounts) return null;

  const lastMovableIndex = categories.filter(({ isSystem }) => !isSystem).length - 1;
  const getReceiptCount = ({ id }: Category) => receiptCounts.get(id) ?? 0;
  const closeSheet = () => setOpenSheet(null);

  const renderMoveButtons = ({ id, name }: Category, index: number) => (
    <>
      <IconButton
        icon="arrow-up"
        label={`Move ${name} up`}
        isDisabled={index === 0}
        onPress={() => moveAction.run({ id, targetIndex: index - 1 })}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${name} down`}
        isDisabled={index === lastMovableIndex}
        onPress={() => moveAction.run({ id, targetIndex: index + 1 })}
      />
    </>
  );

  const renderEditButtons = (category: Category) => (
    <>
      <IconButton
        icon="pencil-outline"
        label={`Rename ${category.name}`}
        onPress={() => setOpenSheet({ kind: 'rename', category })}
      />
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${category.name}`}
        onPress={() => setOpenSheet({ kind: 'delete', category })}
      />
    </>
  );

  const actions = isReordering ? (
    <Button label="Done" onPress={() => setIsReordering(false)} style={MAIN_ACTION_STYLE} />
  ) : (
    <>
      <Button
        label="Reorder"
        variant="text"
        isDisabled={lastMovableIndex < 1}
        onPress={() => setIsReordering(true)}
      />
      <Button
        label="Add category"
        onPress={() => setOpenSheet({ kind: 'add' })}
        style={MAIN_ACTION_STYLE}
      />
    </>
  );

  return (
    <>
      <Screen actions={actions}>
        <View style={styles.rows}>
          {categories.map((category, index) => (
            <CategoryRow
              key={category.id}
              category={category}
              receiptCount={getReceiptCount(category)}
            >
              {isReordering ? renderMoveButtons(category, index) : renderEditButtons(category)}
            </CategoryRow>
          ))}
        </View>
      </Screen>
      {openSheet?.kind === 'add' && <CategoryNameSheet onClose={closeSheet} />}
      {openSheet?.kind === 'rename' && (
        <CategoryNameSheet category={openSheet.category} onClose={closeSheet} />
      )}
      {openSheet?.kind === 'delete' && (
        <DeleteCategoryDialog
          category={openSheet.category}
          receiptCount={getReceiptCount(openSheet.category)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.lg },
});
