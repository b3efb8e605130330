import { useState } from 'react';
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { UNCATEGORIZED_NAME } from '../../model/category';
import { listFieldCandidates } from '../../model/field-candidates';
import { PAYMENT_METHOD_LABELS, PAYMENT_METHODS } from '../../model/receipt';
import { Chip } from '../../ui/chips';
import { FieldLayout, SelectField } from '../../ui/field';
import { SPACING } from '../../ui/theme';
import { CategoryPicker } from '../shared/category-picker';
import { CurrencyPicker } from '../shared/currency-picker';
import { useCategories } from '../shared/queries';
import { CandidateChips } from './candidate-chips';
import { useReceiptField } from './use-receipt-field';
import type { ReceiptForm } from './use-receipt-form';

interface ChoiceFieldProps {
  receiptForm: ReceiptForm;
  style?: StyleProp<ViewStyle>;
}

function usePickerState() {
  const [isOpen, setIsOpen] = useState(false);
  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }
  return { isOpen, openPicker, closePicker: () => setIsOpen(false) };
}

export function CurrencyField({ receiptForm, style }: ChoiceFieldProps) {
  const { value, isDoubtful, frameProps, selectValue } = useReceiptField(receiptForm, 'currency');
  const { isOpen, openPicker, closePicker } = usePickerState();
  return (
    <View style={style}>
      <SelectField {...frameProps} valueLabel={value} onPress={openPicker} />
      {isDoubtful && (
        <CandidateChips
          fieldLabel={frameProps.label}
          candidates={listFieldCandidates(receiptForm.reading, 'currency', receiptForm.formFormat)}
          currentValue={value}
          onSelect={(candidate) => selectValue(candidate.value)}
        />
      )}
      {isOpen && (
        <CurrencyPicker selectedCode={value} onSelect={selectValue} onClose={closePicker} />
      )}
    </View>
  );
}

export function CategoryField({ receiptForm, style }: ChoiceFieldProps) {
  const { value, frameProps, selectValue } = useReceiptField(receiptForm, 'categoryId');
  const { isOpen, openPicker, closePicker } = usePickerState();
  const categoryName = useCategories().find(({ id }) => id === value)?.name ?? UNCATEGORIZED_NAME;
  return (
    <View style={style}>
      <SelectField {...frameProps} valueLabel={categoryName} onPress={openPicker} />
      {isOpen && <CategoryPicker selectedId={value} onSelect={selectValue} onClose={closePicker} />}
    </View>
  );
}

/** Pressing the selected method again clears it. */
export function PaymentMethodField({ receiptForm }: ChoiceFieldProps) {
  const { value, frameProps, selectValue } = useReceiptField(receiptForm, 'paymentMethod');
  return (
    <FieldLayout {...frameProps}>
      <View role="radiogroup" aria-label={frameProps.label} style={styles.chips}>
        {PAYMENT_METHODS.map((method) => (
          <Chip
            key={method}
            label={PAYMENT_METHOD_LABELS[method]}
            isSelected={method === value}
            onPress={() => selectValue(method === value ? null : method)}
          />
        ))}
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
