import type { IsoTimestamp } from '../trips/types';
import type { MonthKey } from './types';

/** Includes `start` and excludes `end`. */
export interface TimeRange {
  start: IsoTimestamp;
  end: IsoTimestamp;
}

export function getMonthKey(time: Date | IsoTimestamp): MonthKey {
  const date = new Date(time);
  const monthNumber = String(date.getMonth() + 1).padStart(2, '0');
  return `${date.getFullYear()}-${monthNumber}`;
}

/** The first local instant of the month that is `monthOffset` after `month`. */
function getMonthStart(month: MonthKey, monthOffset = 0): Date {
  const year = Number(month.slice(0, 4));
  return new Date(year, Number(month.slice(5)) - 1 + monthOffset);
}

export function addMonths(month: MonthKey, monthOffset: number): MonthKey {
  return getMonthKey(getMonthStart(month, monthOffset));
}

export function getMonthRange(
  firstMonth: MonthKey,
  lastMonth = firstMonth,
): TimeRange {
  return {
    start: getMonthStart(firstMonth).toISOString(),
    end: getMonthStart(lastMonth, 1).toISOString(),
  };
}

/** Oldest first, both ends included. Empty when either end is not a month. */
export function listMonths(
  firstMonth: MonthKey,
  lastMonth: MonthKey,
): MonthKey[] {
  const getMonthIndex = (month: MonthKey) =>
    Number(month.slice(0, 4)) * 12 + Number(month.slice(5));
  return Array.from(
    { length: getMonthIndex(lastMonth) - getMonthIndex(firstMonth) + 1 },
    (_, monthOffset) => addMonths(firstMonth, monthOffset),
  );
}
