import { useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { BottomBar, MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import type { OpenedBackup } from '../../workflows/backup/open-backup';
import type { RestorePreview } from '../../workflows/backup/restore-preview';
import { PreviewRow, type PreviewItem } from './preview-row';
import { PreviewSlip } from './preview-slip';

interface PreviewSection {
  key: 'deleted' | 'overwritten' | 'added';
  title: string;
  hint?: string;
  data: PreviewItem[];
}

interface RestorePreviewListProps {
  backup: OpenedBackup;
  onRestore: (selectedDeletedIds: ReadonlySet<string>) => void;
  onCancel: () => void;
}

function createSections(preview: RestorePreview): PreviewSection[] {
  const { addedCount, addedReceipts } = preview;
  const isAddedListPartial = addedReceipts.length < addedCount;
  const sections: PreviewSection[] = [
    {
      key: 'deleted',
      title: 'Deleted on this phone',
      hint: 'They stay deleted unless you select them.',
      data: preview.deletedReceipts,
    },
    {
      key: 'overwritten',
      title: 'Will be overwritten',
      hint: 'The backup has a later edit, or an image that is missing here.',
      data: preview.overwrittenReceipts,
    },
    {
      key: 'added',
      title: 'Will be added',
      hint: isAddedListPartial ? `The newest ${addedReceipts.length} of ${addedCount}.` : undefined,
      data: addedReceipts,
    },
  ];
  return sections.filter((section) => section.data.length > 0);
}

export function RestorePreviewList({ backup, onRestore, onCancel }: RestorePreviewListProps) {
  const { addedCount, overwrittenReceipts, deletedReceipts, newCategoryNames } = backup.preview;
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const isAllSelected = selectedIds.size === deletedReceipts.length;
  const changeCount =
    addedCount + overwrittenReceipts.length + selectedIds.size + newCategoryNames.length;

  function toggleReceipt(receiptId: string) {
    const nextIds = new Set(selectedIds);
    if (selectedIds.has(receiptId)) nextIds.delete(receiptId);
    else nextIds.add(receiptId);
    setSelectedIds(nextIds);
  }

  function toggleAll() {
    setSelectedIds(new Set(isAllSelected ? [] : deletedReceipts.map(({ id }) => id)));
  }

  return (
    <View style={styles.screen}>
      <SectionList
        // A list of plain rows has no other way to take the keyboard's focus and scroll.
        tabIndex={0}
        sections={createSections(backup.preview)}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<PreviewSlip backup={backup} />}
        ListHeaderComponentStyle={styles.block}
        ListEmptyComponent={
          <Text style={styles.block}>Every receipt in this backup is already on this phone.</Text>
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.block}>
            <Text role="heading" aria-level={2} isStrong>
              {section.title}
            </Text>
            {section.hint !== undefined && (
              <Text variant="secondary" color="inkSoft">
                {section.hint}
              </Text>
            )}
            {section.key === 'deleted' && section.data.length > 1 && (
              <Button
                label={isAllSelected ? 'Select none' : 'Select all'}
                variant="text"
                onPress={toggleAll}
                style={styles.selectAllButton}
              />
            )}
          </View>
        )}
        renderItem={({ item, section }) => (
          <PreviewRow
            item={item}
            isSelected={selectedIds.has(item.id)}
            onToggle={section.key === 'deleted' ? () => toggleReceipt(item.id) : undefined}
          />
        )}
      />
      <BottomBar>
        <Button label="Cancel" variant="text" onPress={onCancel} />
        <Button
          label="Restore"
          isDisabled={changeCount === 0}
          onPress={() => onRestore(selectedIds)}
          style={MAIN_ACTION_STYLE}
        />
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingBottom: SPACING.lg },
  block: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  selectAllButton: { alignSelf: 'flex-start', marginBottom: -SPACING.sm, paddingHorizontal: 0 },
});
