import { useForm } from '@tanstack/react-form';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect, useRef, useState } from 'react';
import { getLocalDay } from '../../model/day';
import { createFormSuggestion, filterOcrFields } from '../../model/form-suggestion';
import type { Receipt, ReceiptStatus } from '../../model/receipt';
import {
  FORM_FIELD_NAMES,
  parseFormValues,
  type FormFieldName,
  type ReceiptFormValues,
} from '../../model/receipt-form';
import { findRelatedReceipts, type Review } from '../../workflows/review/load-review';
import { useSettings } from '../shared/queries';
import { useServices } from '../shared/services';
import { useFormFormat } from '../shared/use-form-format';

const LOOKUP_DEBOUNCE_MS = 300;
const RELATED_QUERY_KEY = ['receipts', 'related'];

export type ReceiptForm = ReturnType<typeof useReceiptForm>;

/**
 * The state of the Review form. Unedited fields follow `review` as it changes; edited ones never
 * do. The caller does not re-render on a keystroke, since only fields subscribe to their values.
 */
export function useReceiptForm(review: Review) {
  const { receipt, reading } = review;
  const { db, system } = useServices();
  const formFormat = useFormFormat();
  const { defaultCurrency } = useSettings();
  const queryClient = useQueryClient();
  const [today] = useState(() => getLocalDay(system.getNow()));
  const suggestionContext = { ...formFormat, defaultCurrency, today };
  const [defaultValues] = useState(() => createFormSuggestion(review, suggestionContext).values);
  // Empty fields are not errors until the user has pressed Save.
  const targetStatusRef = useRef<ReceiptStatus>('draft');

  const form = useForm({
    defaultValues,
    listeners: {
      onChange: () => void queryClient.invalidateQueries({ queryKey: RELATED_QUERY_KEY }),
      onChangeDebounceMs: LOOKUP_DEBOUNCE_MS,
    },
  });

  function getEditedValues(): Partial<ReceiptFormValues> {
    const editedNames = FORM_FIELD_NAMES.filter((name) => form.getFieldMeta(name)?.isDirty);
    return Object.fromEntries(editedNames.map((name) => [name, form.state.values[name]]));
  }

  function parseValues(status: ReceiptStatus) {
    const context = { ...formFormat, status, today: getLocalDay(system.getNow()) };
    return parseFormValues(form.state.values, context);
  }

  // The edits are not in the key, because subscribing to them would render on every keystroke.
  const { data: relatedToEdits } = useQuery({
    queryKey: [...RELATED_QUERY_KEY, receipt],
    queryFn: () => {
      if (!form.state.isDirty) return null;
      const { fields } = parseValues('draft');
      // An unedited store may show a remembered name, which must not be looked up in turn.
      const store = 'store' in getEditedValues() ? fields.store : receipt.store;
      return findRelatedReceipts(db, { ...receipt, ...fields, store });
    },
    placeholderData: (previousData) => previousData ?? null,
    gcTime: 0,
  });
  const { rememberedStore, duplicate } = relatedToEdits ?? review;
  const suggestion = createFormSuggestion({ ...review, rememberedStore }, suggestionContext);

  useLayoutEffect(() => {
    for (const name of FORM_FIELD_NAMES) {
      const value = suggestion.values[name];
      if (form.getFieldMeta(name)?.isDirty || form.getFieldValue(name) === value) continue;
      form.setFieldValue(name, value, { dontUpdateMeta: true, dontRunListeners: true });
    }
  }, [form, suggestion.values]);

  return {
    form,
    formFormat,
    reading,
    suggestion,
    duplicate,
    getFieldError: (name: FormFieldName) => parseValues(targetStatusRef.current).errors[name],
    validateFields: () => void form.validateAllFields('submit'),

    hasChanges(): boolean {
      const editedValues = getEditedValues();
      const { values } = createFormSuggestion(review, suggestionContext);
      return FORM_FIELD_NAMES.some(
        (name) => name in editedValues && editedValues[name] !== values[name],
      );
    },

    /** Shows every error under the rules of `status`, and returns the first field that has one. */
    async findInvalidField(status: ReceiptStatus): Promise<FormFieldName | undefined> {
      targetStatusRef.current = status;
      await form.validateAllFields('submit');
      return FORM_FIELD_NAMES.find((name) => form.getFieldMeta(name)?.isValid === false);
    },

    buildReceipt(status: ReceiptStatus): Receipt {
      const ocrFields = filterOcrFields(receipt.ocrFields, suggestion, getEditedValues());
      return { ...receipt, ...parseValues(status).fields, status, ocrFields };
    },
  };
}
