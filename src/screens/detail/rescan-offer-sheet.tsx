import { View } from 'react-native';
import { getUserMessage } from '../../model/errors';
import { formatCount } from '../../model/format-count';
import type { Receipt } from '../../model/receipt';
import type { RescanOffer } from '../../model/rescan-offers';
import { Banner } from '../../ui/banner';
import { MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { saveReceipt } from '../../workflows/save-receipt';
import { useInvalidateQueries } from '../shared/queries';
import { useServices } from '../shared/services';
import { useAction } from '../shared/use-action';

interface RescanOfferSheetProps {
  offer: RescanOffer;
  /** How many offers follow this one. */
  remainingCount: number;
  onAnswered: () => void;
  onClose: () => void;
}

function LabeledValue({ label, value }: { label: string; value: string }) {
  return (
    <View accessible>
      <Text variant="caption" color="inkSoft">
        {label}
      </Text>
      <Text variant="title" color={value ? 'ink' : 'inkSoft'} isAmount>
        {value || 'Empty'}
      </Text>
    </View>
  );
}

export function RescanOfferSheet(props: RescanOfferSheetProps) {
  const { offer, remainingCount, onAnswered, onClose } = props;
  const { result } = offer;
  const services = useServices();
  const invalidateQueries = useInvalidateQueries();
  const acceptOffer = useAction(async (updatedReceipt: Receipt) => {
    await saveReceipt(services, updatedReceipt);
    await invalidateQueries('receipts');
    onAnswered();
  });
  return (
    <Sheet
      title={`Use the new ${offer.fieldName}?`}
      onClose={onClose}
      actions={
        <>
          <Button
            label="Keep current"
            variant="text"
            isDisabled={acceptOffer.isPending}
            onPress={onAnswered}
          />
          <Button
            label="Use new"
            isDisabled={!result.isValid || acceptOffer.isPending}
            onPress={() => result.isValid && acceptOffer.run(result.value)}
            style={MAIN_ACTION_STYLE}
          />
        </>
      }
    >
      <LabeledValue label="Current" value={offer.currentValue} />
      <LabeledValue label="New, read from scan" value={offer.scannedValue} />
      {!result.isValid && <Banner message={result.message} />}
      {acceptOffer.error && (
        <Banner tone="error" message={getUserMessage(acceptOffer.error, "Couldn't save")} />
      )}
      {remainingCount > 0 && (
        <Text variant="secondary" color="inkSoft">
          {formatCount(remainingCount, 'more change')} to check
        </Text>
      )}
    </Sheet>
  );
}
