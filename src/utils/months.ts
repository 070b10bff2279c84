const MONTHS_PER_YEAR = 12;

/** `start` is the month's first instant in the device's zone. */
export type MonthOption = { start: Date; isInRange: boolean };
export type YearOption = { year: number; months: MonthOption[] };

/** Lists the years from `latest` back to `earliest`, each with its twelve months. */
export function listYears(earliest: Date, latest: Date): YearOption[] {
  const yearCount = Math.max(1, latest.getFullYear() - earliest.getFullYear() + 1);
  return Array.from({ length: yearCount }, (_, yearIndex) => {
    const year = latest.getFullYear() - yearIndex;
    const months = Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) => {
      const start = new Date(year, monthIndex);
      return { start, isInRange: start <= latest && getNextMonthStart(start) > earliest };
    });
    return { year, months };
  });
}

export function getNextMonthStart(date: Date): Date {
  return new Date(date.getFullYear(), date.getMonth() + 1);
}
