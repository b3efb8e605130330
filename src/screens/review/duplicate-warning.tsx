import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Receipt } from '../../model/receipt';
import type { Duplicate } from '../../storage/duplicates';
import { Banner } from '../../ui/banner';
import { MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useIsLargeText, usePalette } from '../../ui/theme';
import { getReceiptQuery } from '../shared/queries';
import { useServices } from '../shared/services';
import { useFormatters } from '../shared/use-formatters';

const MESSAGES: Record<Duplicate['reason'], string> = {
  sameFile: 'Possible duplicate: another receipt was made from the same photo or file.',
  sameValues: 'Possible duplicate: another receipt has this store, date and total.',
};

function ComparedReceipt({ heading, receipt }: { heading: string; receipt: Receipt }) {
  const { db, files } = useServices();
  const { formatDay, formatMoney } = useFormatters();
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const image = useQuery(getReceiptQuery(db, receipt.id)).data?.images[0];
  const { store, date, totalMinor, currency, note } = receipt;
  return (
    <View role="group" aria-label={heading} style={[styles.receipt, !isLargeText && styles.column]}>
      <Text variant="secondary" color="inkSoft" isStrong>
        {heading}
      </Text>
      <View style={[styles.photo, { backgroundColor: palette.desk }]}>
        {image ? (
          <Image
            aria-label={`${heading}, photo`}
            source={{ uri: files.getUri(image.filePath) }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Text color="inkSoft">No photo</Text>
        )}
      </View>
      {totalMinor !== null && (
        <Text isStrong isAmount>
          {formatMoney(totalMinor, currency)}
        </Text>
      )}
      {date !== null && <Text variant="secondary">{formatDay(date)}</Text>}
      {store !== '' && <Text variant="secondary">{store}</Text>}
      {note !== '' && (
        <Text variant="secondary" color="inkSoft" numberOfLines={3}>
          {note}
        </Text>
      )}
    </View>
  );
}

interface DuplicateWarningProps {
  duplicate: Duplicate;
  /** Returns the receipt under review, with its unsaved values. */
  getCurrentReceipt: () => Receipt;
  onKeep: () => void;
  onDiscard: () => void;
}

export function DuplicateWarning(props: DuplicateWarningProps) {
  const { duplicate, getCurrentReceipt, onKeep, onDiscard } = props;
  const isLargeText = useIsLargeText();
  const [comparedReceipt, setComparedReceipt] = useState<Receipt | null>(null);

  function closeAndRun(action: () => void) {
    setComparedReceipt(null);
    action();
  }

  return (
    <>
      <Banner message={MESSAGES[duplicate.reason]}>
        <Button label="Keep both" variant="text" onPress={onKeep} />
        <Button
          label="Compare"
          variant="text"
          onPress={() => setComparedReceipt(getCurrentReceipt())}
        />
      </Banner>
      {comparedReceipt && (
        <Sheet
          title="Possible duplicate"
          onClose={() => setComparedReceipt(null)}
          actions={
            <>
              <Button label="Keep both" variant="text" onPress={() => closeAndRun(onKeep)} />
              <Button
                label="Discard this one"
                isDestructive
                onPress={() => closeAndRun(onDiscard)}
                style={MAIN_ACTION_STYLE}
              />
            </>
          }
        >
          <View style={[styles.pair, !isLargeText && styles.row]}>
            <ComparedReceipt heading="Already added" receipt={duplicate.receipt} />
            <ComparedReceipt heading="This one" receipt={comparedReceipt} />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { gap: SPACING.lg },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  receipt: { gap: SPACING.xs },
  photo: {
    alignItems: 'center',
    borderRadius: RADIUS.thumbnail,
    height: 260,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
