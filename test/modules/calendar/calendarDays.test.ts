import dayjs from 'dayjs';
import { listCalendarDays } from '../../../src/modules/calendar/calendarDays';

test.each([
  ['2027-01-31', 'DE', '2026-12-28', '2027-02-07'],
  ['2027-01-31', 'US', '2026-12-27', '2027-02-06'],
  ['2027-03-10', 'DE', '2027-03-01', '2027-04-11'],
])(
  'the calendar of %s in %s spans %s to %s',
  (date, region, firstDay, lastDay) => {
    const days = listCalendarDays(dayjs(`${date} 17:45`), region).map(day =>
      day.format('YYYY-MM-DD HH:mm'),
    );
    expect([days[0], days.at(-1)]).toEqual([
      `${firstDay} 17:45`,
      `${lastDay} 17:45`,
    ]);
  },
);
