import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { ScannedFieldName } from '../../model/field-candidates';
import type { Point } from '../../model/geometry';
import { IconButton } from '../../ui/icon-button';
import { useIsLargeText } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import type { Review } from '../../workflows/review/load-review';
import { readTappedValue } from '../../workflows/review/read-tapped-value';
import { PagePager } from '../shared/page-pager';
import type { AppNavigation } from '../shared/routes';
import { useServices } from '../shared/services';
import { useAction } from '../shared/use-action';
import { PageCaption } from './page-caption';
import type { ActiveField } from './use-active-field';
import type { ReceiptForm } from './use-receipt-form';

const NO_VALUE_MESSAGES: Record<ScannedFieldName, string> = {
  store: 'No text there',
  date: 'No date on that line',
  total: 'No amount on that line',
  tax: 'No amount on that line',
};

interface ReviewPagesProps {
  review: Review;
  receiptForm: ReceiptForm;
  activeField: ActiveField;
}

export function ReviewPages({ review, receiptForm, activeField }: ReviewPagesProps) {
  const { images, receipt } = review;
  const { name, source } = activeField;
  const services = useServices();
  const navigation = useNavigation<AppNavigation>();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isLargeText = useIsLargeText();
  const pageIndex = Math.min(activeField.pageIndex, images.length - 1);
  const image = images[pageIndex];

  const fillFromLine = useAction(async (point: Point) => {
    if (name === null || !image) return;
    const currency = receiptForm.form.getFieldValue('currency');
    const candidate = await readTappedValue(services, { image, point, name, currency });
    if (candidate) activeField.fillField(name, candidate);
    else showToast(NO_VALUE_MESSAGES[name]);
  }, "Couldn't read that line");

  const isTypingNote = isKeyboardVisible && name === null;
  if (!image || isTypingNote) return null;
  // With large text, the hint for an active field would take the room that the field needs.
  const hasCaption = name === null || !isLargeText;
  return (
    <>
      <PagePager
        images={images}
        pageIndex={pageIndex}
        onPageIndexChange={activeField.setPageIndex}
        focusedFrame={source?.pageIndex === pageIndex ? source.frame : null}
        onPagePress={name === null ? undefined : fillFromLine.run}
        hasControls={!isKeyboardVisible}
        style={isKeyboardVisible ? styles.strip : styles.pager}
      >
        {image.originalPath !== null && (
          <IconButton
            icon="crop"
            label="Adjust"
            hasCaption={!isLargeText}
            onPress={() =>
              navigation.navigate('Adjust', { receiptId: receipt.id, imageId: image.id })
            }
          />
        )}
      </PagePager>
      {hasCaption && <PageCaption review={review} activeName={name} />}
    </>
  );
}

const styles = StyleSheet.create({
  pager: { height: '28%' },
  strip: { height: '22%' },
});
