const BYTES_PER_KILOBYTE = 1_000;
const BYTES_PER_MEGABYTE = 1_000_000;
const BYTES_PER_GIGABYTE = 1_000_000_000;

const numberFormat = new Intl.NumberFormat('en-GB');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats a count with its noun: "1 photo", "1,284 photos". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats a size in decimal units, as the system's storage settings do: "5.1 MB", "312 MB". */
export function formatBytes(byteCount: number): string {
  if (byteCount >= BYTES_PER_GIGABYTE) return formatSize(byteCount / BYTES_PER_GIGABYTE, 'GB');
  if (byteCount >= BYTES_PER_MEGABYTE) return formatSize(byteCount / BYTES_PER_MEGABYTE, 'MB');
  return `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`;
}

function formatSize(size: number, unit: string): string {
  return `${formatNumber(Number(size.toFixed(size < 10 ? 1 : 0)))} ${unit}`;
}
