import { useState } from 'react';
import type { ExportSelection } from '../../model/export-request';
import { formatCount } from '../../model/format-count';
import { MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { Chip, ChipGroup } from '../../ui/chips';
import { Sheet } from '../../ui/sheet';
import { CategoryChips } from '../shared/category-chips';

interface ReceiptOptionsProps {
  selection: ExportSelection;
  onChange: (changes: Partial<ExportSelection>) => void;
}

/** The choice of categories, and whether drafts are included. */
export function ReceiptOptions({ selection, onChange }: ReceiptOptionsProps) {
  const { categoryIds = [], includeDrafts } = selection;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isEveryCategory = categoryIds.length === 0;
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <ChipGroup label="Receipts" role="group">
        <Chip
          role="button"
          label={
            isEveryCategory
              ? 'Choose categories'
              : `${formatCount(categoryIds.length, 'category', 'categories')} chosen`
          }
          isSelected={!isEveryCategory}
          onPress={() => setIsSheetOpen(true)}
        />
        <Chip
          role="checkbox"
          label="Include drafts"
          isSelected={includeDrafts}
          onPress={() => onChange({ includeDrafts: !includeDrafts })}
        />
      </ChipGroup>
      {isSheetOpen && (
        <Sheet
          title="Choose categories"
          onClose={closeSheet}
          actions={<Button label="Done" onPress={closeSheet} style={MAIN_ACTION_STYLE} />}
        >
          <ChipGroup label="Export receipts in" role="group">
            <Chip
              role="checkbox"
              label="All categories"
              isSelected={isEveryCategory}
              onPress={() => onChange({ categoryIds: undefined })}
            />
            <CategoryChips
              selectedIds={categoryIds}
              onChange={(ids) => onChange({ categoryIds: ids.length > 0 ? ids : undefined })}
            />
          </ChipGroup>
        </Sheet>
      )}
    </>
  );
}
