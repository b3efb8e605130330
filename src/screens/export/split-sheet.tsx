import { useState } from 'react';
import { View } from 'react-native';
import { EMAIL_LIMIT_BYTES, splitForEmail, type ExportPart } from '../../export/file-size';
import type { Day } from '../../model/day';
import type { DayVolume, ExportRequest } from '../../model/export-request';
import { formatByteCount } from '../../model/format-byte-count';
import { formatCount } from '../../model/format-count';
import { Banner } from '../../ui/banner';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useFormatters } from '../shared/use-formatters';
import { JobControls, StatusText } from './job-controls';
import { useExportJob } from './use-export-job';

interface SplitSheetProps {
  request: ExportRequest;
  volumes: DayVolume[];
  onExported: () => void;
  onOpenReceipt: (receiptId: string) => void;
  onClose: () => void;
}

/** Lists the parts of a large export, and moves on to the next as each is exported. */
export function SplitSheet(props: SplitSheetProps) {
  const { request, volumes, onExported, onOpenReceipt, onClose } = props;
  const { formatDay } = useFormatters();
  const parts = splitForEmail(request.format, request.range, volumes);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [exportedStartDays, setExportedStartDays] = useState<Day[]>([]);
  const { job, startExport, cancelExport } = useExportJob(({ range }) => {
    setExportedStartDays((startDays) => [...startDays, range.from]);
    setSelectedIndex(Math.min(selectedIndex + 1, parts.length - 1));
    onExported();
  });
  const selectedPart = parts[selectedIndex];
  const limit = formatByteCount(EMAIL_LIMIT_BYTES);
  const oversizedDays = parts.flatMap(({ oversizedDay }) => oversizedDay ?? []).map(formatDay);

  function describePart({ range, receiptCount, estimatedByteCount }: ExportPart): string {
    const period = `${formatDay(range.from)} – ${formatDay(range.to)}`;
    return `${period}\n${formatCount(receiptCount, 'receipt')}, about ${formatByteCount(estimatedByteCount)}`;
  }

  return (
    <Sheet
      title="Split for email"
      onClose={onClose}
      actions={
        selectedPart && (
          <JobControls
            job={job}
            receiptCount={selectedPart.receiptCount}
            exportLabel={`Export part ${selectedIndex + 1}`}
            onExport={() => void startExport({ ...request, range: selectedPart.range })}
            onCancel={cancelExport}
            onOpenReceipt={onOpenReceipt}
            idleStatus={<StatusText>Send each part in an email of its own.</StatusText>}
          />
        )
      }
    >
      {oversizedDays.length > 0 ? (
        <Banner
          message={`A single day can't be split, so the part with ${oversizedDays.join(' and the one with ')} stays over ${limit}. Choose fewer categories to make it smaller.`}
        />
      ) : (
        <Text variant="secondary" color="inkSoft">
          {`Each part is a complete export under ${limit}.`}
        </Text>
      )}
      <View role="radiogroup" aria-label="Part">
        {parts.map((part, index) => {
          const isExported = exportedStartDays.includes(part.range.from);
          return (
            <ListRow
              key={part.range.from}
              label={`Part ${index + 1}${isExported ? ' · created' : ''}`}
              description={describePart(part)}
              icon={isExported ? 'file-check-outline' : 'file-outline'}
              isSelected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
