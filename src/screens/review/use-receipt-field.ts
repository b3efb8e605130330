import { useField } from '@tanstack/react-form';
import type { FieldOrigin } from '../../model/form-suggestion';
import { FIELD_LABELS, type FormFieldName } from '../../model/receipt-form';
import type { FieldProps } from '../../ui/field';
import type { ReceiptForm } from './use-receipt-form';

const MARKERS: Record<FieldOrigin, string> = {
  scanned: 'read from scan',
  remembered: 'Same as last time',
};

/** Subscribes the caller to one field. Its error clears when its value changes. */
export function useReceiptField<Name extends FormFieldName>(receiptForm: ReceiptForm, name: Name) {
  const { form, suggestion, getFieldError, validateFields } = receiptForm;
  const { state, handleChange } = useField({
    form,
    name,
    validators: { onSubmit: () => getFieldError(name) },
  });
  const origin = state.meta.isDirty ? undefined : suggestion.origins[name];
  const isDoubtful = !state.meta.isDirty && suggestion.doubtfulNames.has(name);
  const frameProps: FieldProps = {
    label: FIELD_LABELS[name],
    marker: origin && MARKERS[origin],
    warning: isDoubtful ? 'Check this' : undefined,
    error: state.meta.errors[0],
  };

  /** For a complete value, which can be validated at once, unlike a keystroke. */
  const selectValue: typeof handleChange = (value) => {
    handleChange(value);
    validateFields();
  };

  return { value: state.value, isDoubtful, frameProps, handleChange, selectValue };
}
