import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ExportRow } from '../../model/export-row';
import { listExportRows } from '../../storage/export-rows';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useServices } from '../shared/services';
import { useFormatters } from '../shared/use-formatters';

interface ReceiptsWarningProps {
  message: string;
  /** The title of the sheet that lists the receipts. */
  title: string;
  /** What to do about them. */
  advice: string;
  receiptIds: string[];
  onOpenReceipt: (receiptId: string) => void;
}

/** A warning about some of the exported receipts, which leads to each of them. */
export function ReceiptsWarning(props: ReceiptsWarningProps) {
  const { message, title, advice, receiptIds, onOpenReceipt } = props;
  const { db } = useServices();
  const { formatDay, formatMoney } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: rows } = useQuery({
    queryKey: ['receipts', 'export-rows', receiptIds],
    queryFn: () => listExportRows(db, receiptIds),
    enabled: isSheetOpen,
  });

  function renderRow({ id, store, date, totalMinor, currency }: ExportRow) {
    const total = totalMinor === null ? 'No total' : formatMoney(totalMinor, currency);
    return (
      <ListRow
        label={store || 'No store'}
        description={`${formatDay(date)} · ${total}`}
        onPress={() => {
          setIsSheetOpen(false);
          onOpenReceipt(id);
        }}
      />
    );
  }

  return (
    <>
      <Banner message={message}>
        <Button label="Show which" variant="text" onPress={() => setIsSheetOpen(true)} />
      </Banner>
      {isSheetOpen && (
        <Sheet title={title} isScrollable={false} onClose={() => setIsSheetOpen(false)}>
          <FlatList
            data={rows}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
              <Text variant="secondary" color="inkSoft">
                {advice}
              </Text>
            }
            renderItem={({ item }) => renderRow(item)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACING.lg, paddingHorizontal: SPACING.lg },
});
