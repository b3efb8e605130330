import { useState } from 'react';
import type { ScannedFieldName } from '../../model/field-candidates';
import type { Candidate, Reading, SourceLine } from '../../model/reading';
import type { ReceiptForm } from './use-receipt-form';

interface ChosenSource {
  source: SourceLine;
  /** The reading at the time of the choice. A new one means that the page has changed. */
  reading: Reading | null;
}

export type ActiveField = ReturnType<typeof useActiveField>;

/**
 * Links the image to the field that was focused last. The field stays active after it loses focus,
 * so that the user can close the keyboard and then tap a line.
 */
export function useActiveField({ form, reading, validateFields }: ReceiptForm) {
  const [name, setName] = useState<ScannedFieldName | null>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [choices, setChoices] = useState<Partial<Record<ScannedFieldName, ChosenSource>>>({});

  function getSource(fieldName: ScannedFieldName): SourceLine | undefined {
    const choice = choices[fieldName];
    return choice?.reading === reading ? choice.source : reading?.[fieldName]?.source;
  }

  return {
    name,
    source: name === null ? undefined : getSource(name),
    pageIndex,
    setPageIndex,
    deactivateField: () => setName(null),

    activateField(fieldName: ScannedFieldName) {
      setName(fieldName);
      setPageIndex(getSource(fieldName)?.pageIndex ?? pageIndex);
    },

    fillField(fieldName: ScannedFieldName, { value, source }: Candidate<string>) {
      form.setFieldValue(fieldName, value);
      validateFields();
      setName(fieldName);
      setPageIndex(source.pageIndex);
      setChoices({ ...choices, [fieldName]: { source, reading } });
    },
  };
}
