import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCurrencyName } from '../../model/currency-search';
import { DATE_PATTERNS } from '../../model/day';
import { getUserMessage } from '../../model/errors';
import type { CsvSeparator, PaperSize, Settings } from '../../model/settings';
import { updateSettings } from '../../storage/settings';
import { Chip, ChipGroup } from '../../ui/chips';
import { SelectField } from '../../ui/field';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { CurrencyPicker } from '../shared/currency-picker';
import { useInvalidateQueries, useSettings } from '../shared/queries';
import { useServices } from '../shared/services';
import { SettingsSection } from './settings-section';

const SEPARATOR_LABELS: Record<CsvSeparator, string> = { comma: 'Comma', semicolon: 'Semicolon' };
const PAPER_SIZE_LABELS: Record<PaperSize, string> = { a4: 'A4', letter: 'US Letter' };

interface ChoiceProps<Value extends string> {
  label: string;
  hint?: string;
  labelsByValue: Record<Value, string>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

function Choice<Value extends string>(props: ChoiceProps<Value>) {
  const { label, hint, labelsByValue, selectedValue, onSelect } = props;
  return (
    <View style={styles.choice}>
      <ChipGroup label={label}>
        {(Object.keys(labelsByValue) as Value[]).map((value) => (
          <Chip
            key={value}
            label={labelsByValue[value]}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </ChipGroup>
      {hint !== undefined && (
        <Text variant="caption" color="inkSoft">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function PreferencesSection() {
  const { db } = useServices();
  const { defaultCurrency, dateFormat, csvSeparator, paperSize } = useSettings();
  const invalidateQueries = useInvalidateQueries();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // `useAction` would ignore a second choice made while the first is being saved.
  const { mutate: saveChanges } = useMutation({
    mutationFn: (changes: Partial<Settings>) => updateSettings(db, changes),
    onSuccess: () => invalidateQueries('settings'),
    onError: (error) => showToast(getUserMessage(error, "Couldn't save the setting"), 'error'),
  });
  return (
    <SettingsSection title="Formats">
      <SelectField
        label="Default currency"
        valueLabel={`${defaultCurrency} · ${getCurrencyName(defaultCurrency)}`}
        onPress={() => setIsPickerOpen(true)}
      />
      <Choice
        label="Date format"
        hint="Also decides how a scanned date such as 03/04 is read."
        labelsByValue={DATE_PATTERNS}
        selectedValue={dateFormat}
        onSelect={(value) => saveChanges({ dateFormat: value })}
      />
      <Choice
        label="CSV separator"
        hint="Try the other one if your spreadsheet shows everything in one column."
        labelsByValue={SEPARATOR_LABELS}
        selectedValue={csvSeparator}
        onSelect={(value) => saveChanges({ csvSeparator: value })}
      />
      <Choice
        label="PDF paper size"
        labelsByValue={PAPER_SIZE_LABELS}
        selectedValue={paperSize}
        onSelect={(value) => saveChanges({ paperSize: value })}
      />
      {isPickerOpen && (
        <CurrencyPicker
          selectedCode={defaultCurrency}
          onSelect={(code) => saveChanges({ defaultCurrency: code })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({ choice: { gap: SPACING.sm } });
