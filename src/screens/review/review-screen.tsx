import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { getLocalDay } from '../../model/day';
import { isUnreadable } from '../../model/reading';
import { createEmptyDraft } from '../../model/receipt';
import { getReceiptQuery, useSettings } from '../shared/queries';
import type { ScreenProps } from '../shared/routes';
import { useServices } from '../shared/services';
import { ReviewForm } from './review-form';

function ManualReview({ onSaved }: { onSaved: () => void }) {
  const { system } = useServices();
  const { defaultCurrency } = useSettings();
  const [receipt] = useState(() => ({
    ...createEmptyDraft(system.createId(), defaultCurrency, system.getNow()),
    date: getLocalDay(system.getNow()),
    isManual: true,
  }));
  return <ReviewForm receipt={receipt} images={[]} onSaved={onSaved} />;
}

function StoredReview({ receiptId, onSaved }: { receiptId: string; onSaved: () => void }) {
  const { db, system } = useServices();
  const { data } = useQuery(getReceiptQuery(db, receiptId));
  if (!data) return null;
  const { receipt, images, reading } = data;
  if (!reading || !isUnreadable(reading) || receipt.date !== null) {
    return <ReviewForm receipt={receipt} images={images} onSaved={onSaved} />;
  }
  return (
    <ReviewForm
      receipt={{ ...receipt, date: getLocalDay(system.getNow()) }}
      images={images}
      bannerMessage="Couldn't read this receipt — enter details"
      onSaved={onSaved}
    />
  );
}

export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>) {
  const { receiptId } = route.params;
  if (receiptId === undefined) return <ManualReview onSaved={navigation.goBack} />;
  return <StoredReview receiptId={receiptId} onSaved={navigation.goBack} />;
}
