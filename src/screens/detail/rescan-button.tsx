import { useState } from 'react';
import { getLocalDay } from '../../model/day';
import { isUnreadable, type Reading } from '../../model/reading';
import type { Receipt } from '../../model/receipt';
import { listRescanOffers, type OfferedFieldName } from '../../model/rescan-offers';
import { MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { rescanReceipt } from '../../workflows/read-receipt';
import { useInvalidateQueries } from '../shared/queries';
import { useServices } from '../shared/services';
import { useFormFormat } from '../shared/use-form-format';
import { useAction } from '../shared/use-action';
import { RescanOfferSheet } from './rescan-offer-sheet';

/** Reads the pages again, and then offers each changed value in turn. */
export function RescanButton({ receipt }: { receipt: Receipt }) {
  const services = useServices();
  const invalidateQueries = useInvalidateQueries();
  const formFormat = useFormFormat();
  const [newReading, setNewReading] = useState<Reading | null>(null);
  const [answeredFieldNames, setAnsweredFieldNames] = useState<OfferedFieldName[]>([]);

  function listOffers(reading: Reading) {
    const today = getLocalDay(services.system.getNow());
    return listRescanOffers(receipt, reading, { ...formFormat, today });
  }

  const rescan = useAction(async () => {
    const reading = await rescanReceipt(services, receipt.id);
    await invalidateQueries('receipts');
    if (!reading || isUnreadable(reading)) {
      showToast("Couldn't read this receipt", 'error');
    } else if (listOffers(reading).length === 0) {
      showToast('No new values found');
    } else {
      setAnsweredFieldNames([]);
      setNewReading(reading);
    }
  }, "Couldn't read this receipt");

  const offers = newReading ? listOffers(newReading) : [];
  const openOffers = offers.filter(({ fieldName }) => !answeredFieldNames.includes(fieldName));
  const [offer] = openOffers;

  function markAnswered(fieldName: OfferedFieldName) {
    setAnsweredFieldNames([...answeredFieldNames, fieldName]);
    if (openOffers.length === 1) setNewReading(null);
  }

  return (
    <>
      <Button
        label="Rescan text"
        icon="text-recognition"
        variant="outlined"
        isBusy={rescan.isPending}
        onPress={() => rescan.run()}
        style={MAIN_ACTION_STYLE}
      />
      {offer && (
        <RescanOfferSheet
          offer={offer}
          remainingCount={openOffers.length - 1}
          onAnswered={() => markAnswered(offer.fieldName)}
          onClose={() => setNewReading(null)}
        />
      )}
    </>
  );
}
