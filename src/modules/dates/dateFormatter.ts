import dayjs from 'dayjs';
import type { MonthKey } from '../history/types';
import type { DeviceLocale } from '../settings/types';
import type { IsoTimestamp } from '../trips/types';

export type DateFormatter = ReturnType<typeof createDateFormatter>;

/** Formats in the device's language, clock format and time zone. */
export function createDateFormatter({
  languageTag,
  uses24HourClock,
}: DeviceLocale) {
  // Constructing an Intl.DateTimeFormat is slow on Hermes, so each is built on first use.
  function createFormat(options: Intl.DateTimeFormatOptions) {
    let format: Intl.DateTimeFormat | undefined;
    return (timestamp: IsoTimestamp) => {
      // Months are grouped by the Gregorian calendar, so their names must be too.
      format ??= new Intl.DateTimeFormat(
        `${languageTag}-u-ca-gregory`,
        options,
      );
      return format.format(dayjs(timestamp).toDate());
    };
  }
  function createMonthFormat(options: Intl.DateTimeFormatOptions) {
    const formatTimestamp = createFormat(options);
    return (month: MonthKey) => formatTimestamp(`${month}-15`);
  }

  const dayAndMonth = { day: 'numeric', month: 'short' } as const;
  const formatDayAndMonth = createFormat(dayAndMonth);
  const formatDateWithYear = createFormat({ ...dayAndMonth, year: 'numeric' });
  const formatTime = createFormat({
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  const formatDateTime = (timestamp: IsoTimestamp) =>
    `${formatDateWithYear(timestamp)}, ${formatTime(timestamp)}`;

  return {
    formatDateTime,
    formatDayAndMonth,
    /** Omits the current year. */
    formatDate: (timestamp: IsoTimestamp) =>
      dayjs().isSame(timestamp, 'year')
        ? formatDayAndMonth(timestamp)
        : formatDateWithYear(timestamp),
    formatTimeRange: (start: IsoTimestamp, end: IsoTimestamp) =>
      `${formatDateTime(start)} – ${dayjs(start).isSame(end, 'day') ? formatTime(end) : formatDateTime(end)}`,
    formatLongDate: createFormat({
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
    formatWeekday: createFormat({ weekday: 'narrow' }),
    formatMonthName: createMonthFormat({ month: 'long' }),
    formatShortMonthName: createMonthFormat({ month: 'short' }),
    formatMonth: createMonthFormat({ month: 'long', year: 'numeric' }),
    formatShortMonth: createMonthFormat({ month: 'short', year: 'numeric' }),
  };
}
