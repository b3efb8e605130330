import { getLocalDay } from '../../model/day';
import { formatCount } from '../../model/format-count';
import { Slip } from '../../ui/slip';
import { Text } from '../../ui/text';
import type { OpenedBackup } from '../../workflows/backup/open-backup';
import type { RestorePreview } from '../../workflows/backup/restore-preview';
import { useFormatters } from '../shared/use-formatters';

function describeChanges(preview: RestorePreview): string[] {
  const { addedCount, overwrittenReceipts, deletedReceipts, keptCount, newCategoryNames } = preview;
  const lines = [`${addedCount} to add, ${overwrittenReceipts.length} to overwrite`];
  if (keptCount > 0) lines.push(`${keptCount} already here, unchanged or edited later`);
  if (deletedReceipts.length > 0) lines.push(`${deletedReceipts.length} deleted on this phone`);
  if (preview.isLibraryUnused) lines.push('Its categories and settings are restored too');
  else if (newCategoryNames.length > 0)
    lines.push(`Categories to add: ${newCategoryNames.join(', ')}`);
  return lines;
}

export function PreviewSlip({ backup }: { backup: OpenedBackup }) {
  const { formatDay } = useFormatters();
  const { createdAt, receiptCount } = backup.manifest;
  return (
    <Slip>
      <Text variant="secondary" color="inkSoft">
        {`Backup of ${formatDay(getLocalDay(new Date(createdAt)))}`}
      </Text>
      <Text variant="title">{formatCount(receiptCount, 'receipt')}</Text>
      {describeChanges(backup.preview).map((line) => (
        <Text key={line} variant="secondary">
          {line}
        </Text>
      ))}
    </Slip>
  );
}
