import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TextField } from '../../ui/field';
import { SPACING, useIsLargeText } from '../../ui/theme';
import { CategoryField, CurrencyField, PaymentMethodField } from './choice-fields';
import { ScannedField } from './scanned-field';
import type { ActiveField } from './use-active-field';
import type { FieldScroll } from './use-field-scroll';
import { useReceiptField } from './use-receipt-field';
import type { ReceiptForm } from './use-receipt-form';

interface ReviewFieldsProps {
  receiptForm: ReceiptForm;
  activeField: ActiveField;
  fieldScroll: FieldScroll;
}

function NoteField({ receiptForm, activeField, fieldScroll }: ReviewFieldsProps) {
  const { value, frameProps, handleChange } = useReceiptField(receiptForm, 'note');

  function handleFocus() {
    activeField.deactivateField();
    fieldScroll.revealField('note');
  }

  return (
    <View ref={(view) => fieldScroll.registerContainer('note', view)} collapsable={false}>
      <TextField
        ref={(input) => fieldScroll.registerInput('note', input)}
        {...frameProps}
        multiline
        placeholder="What was it for?"
        value={value}
        onChangeText={handleChange}
        onFocus={handleFocus}
        onBlur={receiptForm.validateFields}
      />
    </View>
  );
}

/** The eight fields. `children` scroll with them, above the first. */
export function ReviewFields({ children, ...fieldProps }: PropsWithChildren<ReviewFieldsProps>) {
  const { receiptForm, fieldScroll } = fieldProps;
  const { scrollViewRef, contentRef, scrollViewProps } = fieldScroll;
  const isLargeText = useIsLargeText();
  const pairStyle = [styles.pair, !isLargeText && styles.row];
  const columnStyle = !isLargeText && styles.column;
  // A marker can wrap in one column only. A doubtful currency has more rows beneath its box.
  const hasAlignedBoxes = !isLargeText && !receiptForm.suggestion.doubtfulNames.has('currency');
  return (
    <ScrollView ref={scrollViewRef} {...scrollViewProps} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
        <ScannedField name="store" {...fieldProps} />
        <ScannedField name="date" {...fieldProps} />
        <View style={pairStyle}>
          <ScannedField name="total" {...fieldProps} style={columnStyle} />
          <ScannedField name="tax" {...fieldProps} style={columnStyle} />
        </View>
        <View style={[pairStyle, hasAlignedBoxes && styles.bottomAligned]}>
          <CurrencyField receiptForm={receiptForm} style={columnStyle} />
          <CategoryField receiptForm={receiptForm} style={columnStyle} />
        </View>
        <PaymentMethodField receiptForm={receiptForm} />
        <NoteField {...fieldProps} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
  pair: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  bottomAligned: { alignItems: 'flex-end' },
  column: { flex: 1 },
});
