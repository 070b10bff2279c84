const cameraDateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
const monthFormat = new Intl.DateTimeFormat('en-GB', { month: 'long', year: 'numeric' });

/**
 * Formats the date of `takenAt`, a camera's local time without a zone: "30 November 2023".
 * Parsing and formatting both use UTC, so the device's zone never shifts it.
 */
export function formatTakenDate(takenAt: string): string {
  return cameraDateFormat.format(new Date(`${takenAt.slice(0, 10)}T00:00:00Z`));
}

/** Formats `takenAt` with its time: "30 November 2023, 16:09". */
export function formatTakenDateTime(takenAt: string): string {
  return `${formatTakenDate(takenAt)}, ${takenAt.slice(11, 16)}`;
}

/** Formats the month of an instant in the device's zone: "January 2027". */
export function formatMonth(date: Date): string {
  return monthFormat.format(date);
}
