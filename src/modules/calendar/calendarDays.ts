import type { Dayjs } from 'dayjs';

export const DAYS_PER_WEEK = 7;
const WEEK_COUNT = 6;

const SUNDAY_FIRST_REGIONS =
  'BR CA CO HK ID IL IN JP KE KR MX PE PH PK PR PT SA SG TH TW US VE ZA'.split(
    ' ',
  );

/**
 * Six whole weeks that cover the month of `date`, so that the calendar's height
 * is constant. Each day has the local time of `date`.
 */
export function listCalendarDays(date: Dayjs, region: string): Dayjs[] {
  const firstWeekday = SUNDAY_FIRST_REGIONS.includes(region) ? 0 : 1;
  const leadingDayCount =
    (date.date(1).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: WEEK_COUNT * DAYS_PER_WEEK }, (_, index) =>
    date.date(1 - leadingDayCount + index),
  );
}
