import { View, type StyleProp, type ViewStyle } from 'react-native';
import { listFieldCandidates, type ScannedFieldName } from '../../model/field-candidates';
import { TextField, type TextFieldProps } from '../../ui/field';
import { DateField } from '../shared/date-field';
import { CandidateChips } from './candidate-chips';
import type { ActiveField } from './use-active-field';
import { useReceiptField } from './use-receipt-field';
import type { ReceiptForm } from './use-receipt-form';
import type { FieldScroll } from './use-field-scroll';

const INPUT_PROPS: Record<ScannedFieldName, Partial<TextFieldProps>> = {
  store: { autoCapitalize: 'words', autoCorrect: false },
  date: {},
  total: { inputMode: 'decimal', selectTextOnFocus: true },
  tax: { inputMode: 'decimal', selectTextOnFocus: true },
};

interface ScannedFieldProps {
  name: ScannedFieldName;
  receiptForm: ReceiptForm;
  activeField: ActiveField;
  fieldScroll: FieldScroll;
  style?: StyleProp<ViewStyle>;
}

/** A typed field that the scan can fill, with the scan's other values beneath it. */
export function ScannedField(props: ScannedFieldProps) {
  const { name, receiptForm, activeField, fieldScroll, style } = props;
  const { value, isDoubtful, frameProps, handleChange } = useReceiptField(receiptForm, name);
  const Input = name === 'date' ? DateField : TextField;
  const isActive = activeField.name === name;

  function handleFocus() {
    activeField.activateField(name);
    fieldScroll.revealField(name);
  }

  return (
    <View
      ref={(view) => fieldScroll.registerContainer(name, view)}
      collapsable={false}
      style={style}
    >
      <Input
        ref={(input) => fieldScroll.registerInput(name, input)}
        {...INPUT_PROPS[name]}
        {...frameProps}
        enterKeyHint="done"
        value={value}
        onChangeText={handleChange}
        onFocus={handleFocus}
        onBlur={receiptForm.validateFields}
      />
      {(isActive || isDoubtful || value === '') && (
        <CandidateChips
          fieldLabel={frameProps.label}
          candidates={listFieldCandidates(receiptForm.reading, name, receiptForm.formFormat)}
          currentValue={value}
          isSingleRow={name === 'store'}
          onSelect={(candidate) => activeField.fillField(name, candidate)}
        />
      )}
    </View>
  );
}
