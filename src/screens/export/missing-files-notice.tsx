import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ExportRow } from '../../model/export-row';
import { formatCount } from '../../model/format-count';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useFormatters } from '../shared/use-formatters';

/** Names the receipts that were exported without one of their files. */
export function MissingFilesNotice({ rows }: { rows: ExportRow[] }) {
  const { formatDay } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner message={`An image is missing for ${formatCount(rows.length, 'receipt')}.`}>
        <Button label="Show which" variant="text" onPress={() => setIsSheetOpen(true)} />
      </Banner>
      {isSheetOpen && (
        <Sheet title="Missing images" isScrollable={false} onClose={() => setIsSheetOpen(false)}>
          <FlatList
            data={rows}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
              <Text variant="secondary" color="inkSoft">
                These receipts were exported without a file that is no longer on this phone. Open
                each one and choose Replace photo.
              </Text>
            }
            renderItem={({ item }) => (
              <Text>{`${formatDay(item.date)} · ${item.store || 'Unknown store'}`}</Text>
            )}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingBottom: SPACING.xl, paddingHorizontal: SPACING.lg },
});
