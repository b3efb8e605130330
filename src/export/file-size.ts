import { addDays, type Day, type DayRange } from '../model/day';
import { hasImages, type DayVolume, type ExportFormat } from '../model/export-request';

/** Base64 makes an attachment of this size 24.6 MB, and most mail servers accept 25. */
export const EMAIL_LIMIT_BYTES = 18_000_000;

/** Left free in each part for what the estimate can't know, such as a PDF's embedded glyphs. */
const PART_HEADROOM_BYTES = 1_000_000;

/** The bytes that each format adds to the stored files and text. */
const OVERHEAD_BYTES = {
  csv: { perFile: 100, perReceipt: 75, perImage: 40 },
  xlsx: { perFile: 4000, perReceipt: 45, perImage: 10 },
  pdf: { perFile: 50_000, perReceipt: 2000, perImage: 1000 },
  zip: { perFile: 500, perReceipt: 700, perImage: 550 },
};

export interface ExportPart {
  range: DayRange;
  receiptCount: number;
  estimatedByteCount: number;
  /** The day that alone makes the part exceed `EMAIL_LIMIT_BYTES`. */
  oversizedDay: Day | null;
}

function estimateDayByteCount(format: ExportFormat, volume: DayVolume): number {
  const { perReceipt, perImage } = OVERHEAD_BYTES[format];
  return (
    volume.receiptCount * perReceipt +
    volume.imageCount * perImage +
    volume.textByteCount +
    (hasImages(format) ? volume.imageByteCount : 0) +
    (format === 'zip' ? volume.attachmentByteCount : 0)
  );
}

export function estimateByteCount(format: ExportFormat, volumes: DayVolume[]): number {
  return volumes.reduce(
    (sum, volume) => sum + estimateDayByteCount(format, volume),
    OVERHEAD_BYTES[format].perFile,
  );
}

/** Divides `range` into consecutive ranges that each fit in an email. A day is never divided. */
export function splitForEmail(
  format: ExportFormat,
  range: DayRange,
  volumes: DayVolume[],
): ExportPart[] {
  const parts: ExportPart[] = [];
  for (const volume of volumes) {
    const dayByteCount = estimateDayByteCount(format, volume);
    const lastPart = parts.at(-1);
    if (
      lastPart &&
      lastPart.estimatedByteCount + dayByteCount <= EMAIL_LIMIT_BYTES - PART_HEADROOM_BYTES
    ) {
      lastPart.receiptCount += volume.receiptCount;
      lastPart.estimatedByteCount += dayByteCount;
      continue;
    }
    if (lastPart) lastPart.range.to = addDays(volume.day, -1);
    const estimatedByteCount = estimateByteCount(format, [volume]);
    parts.push({
      range: { from: lastPart ? volume.day : range.from, to: range.to },
      receiptCount: volume.receiptCount,
      estimatedByteCount,
      oversizedDay: estimatedByteCount > EMAIL_LIMIT_BYTES ? volume.day : null,
    });
  }
  return parts;
}
