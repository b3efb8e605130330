/** Rounds up, in the decimal units that phones use for storage: "3 MB", "1.2 GB". */
export function formatByteCount(byteCount: number): string {
  const megabyteCount = Math.ceil(byteCount / 1_000_000);
  return megabyteCount < 1000 ? `${megabyteCount} MB` : `${Math.ceil(megabyteCount / 100) / 10} GB`;
}
