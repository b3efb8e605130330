/** Rounds up, in the decimal units that phones use for storage: "2 kB", "3 MB", "1.2 GB". */
export function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / 1000);
  if (kilobyteCount < 1000) return `${kilobyteCount} kB`;
  const megabyteCount = Math.ceil(kilobyteCount / 1000);
  return megabyteCount < 1000 ? `${megabyteCount} MB` : `${Math.ceil(megabyteCount / 100) / 10} GB`;
}
