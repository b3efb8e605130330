import { useForm } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { getLocalDay } from '../../model/day';
import { getUserMessage } from '../../model/errors';
import type { Receipt, ReceiptStatus } from '../../model/receipt';
import {
  createFormValues,
  validateReceiptForm,
  type ReceiptFormErrors,
} from '../../model/receipt-form';
import type { ReceiptImage } from '../../model/receipt-image';
import { Banner } from '../../ui/banner';
import { MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/field';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { saveReceipt } from '../../workflows/save-receipt';
import { useInvalidateQueries, useSettings } from '../shared/queries';
import { useServices } from '../shared/services';

const TEXT_FIELDS = [
  { name: 'store', label: 'Store', inputMode: 'text' },
  { name: 'date', label: 'Date', inputMode: 'text' },
  { name: 'total', label: 'Total', inputMode: 'decimal' },
  { name: 'tax', label: 'Tax', inputMode: 'decimal' },
  { name: 'currency', label: 'Currency', inputMode: 'text' },
] as const;

interface ReviewFormProps {
  receipt: Receipt;
  images: ReceiptImage[];
  bannerMessage?: string;
  onSaved: () => void;
}

export function ReviewForm({ receipt, images, bannerMessage, onSaved }: ReviewFormProps) {
  const services = useServices();
  const { dateFormat } = useSettings();
  const invalidateQueries = useInvalidateQueries();
  const [errors, setErrors] = useState<ReceiptFormErrors>({});
  const form = useForm({ defaultValues: createFormValues(receipt, dateFormat) });
  const save = useMutation({
    mutationFn: (editedReceipt: Receipt) => saveReceipt(services, editedReceipt),
    onSuccess: async () => {
      await invalidateQueries('receipts');
      showToast('Saved');
      onSaved();
    },
    onError: (error) => showToast(getUserMessage(error, "Couldn't save"), 'error'),
  });

  function submitForm(status: ReceiptStatus) {
    const today = getLocalDay(services.system.getNow());
    const result = validateReceiptForm(form.state.values, { status, dateFormat, today });
    setErrors(result.isValid ? {} : result.errors);
    if (!result.isValid) return;
    const ocrFields = { ...receipt.ocrFields };
    for (const { name } of TEXT_FIELDS) {
      if (form.getFieldMeta(name)?.isDirty) delete ocrFields[name];
    }
    save.mutate({ ...receipt, ...result.fields, status, ocrFields });
  }

  return (
    <Screen
      actions={
        <>
          <Button label="Save as draft" variant="text" onPress={() => submitForm('draft')} />
          <Button
            label="Save"
            isBusy={save.isPending}
            onPress={() => submitForm('reviewed')}
            style={MAIN_ACTION_STYLE}
          />
        </>
      }
    >
      {images.map((image) => (
        <Image
          key={image.id}
          aria-label={`Page ${image.pageIndex + 1}`}
          source={{ uri: services.files.getUri(image.filePath) }}
          resizeMode="contain"
          style={styles.page}
        />
      ))}
      {bannerMessage !== undefined && <Banner message={bannerMessage} />}
      {TEXT_FIELDS.map(({ name, label, inputMode }) => (
        <form.Field key={name} name={name}>
          {({ state, handleChange }) => (
            <TextField
              label={label}
              inputMode={inputMode}
              marker={
                name in receipt.ocrFields && !state.meta.isDirty ? 'read from scan' : undefined
              }
              error={errors[name]}
              value={state.value}
              onChangeText={handleChange}
            />
          )}
        </form.Field>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { height: 220 } });
