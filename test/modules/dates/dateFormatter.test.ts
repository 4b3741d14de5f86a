import { createDateFormatter } from '../../../src/modules/dates/dateFormatter';

const createTimestamp = (day, hour) =>
  new Date(2020, 0, day, hour, 15).toISOString();

test.each([
  ['en-US', false, 5, /^Jan 5, 2020, 5:15\sPM – 6:15\sPM$/],
  ['en-US', true, 5, /^Jan 5, 2020, 17:15 – 18:15$/],
  ['de-DE', true, 6, /^5\. Jan\. 2020, 17:15 – 6\. Jan\. 2020, 18:15$/],
])(
  '%s with uses24HourClock=%s',
  (languageTag, uses24HourClock, endDay, expectedText) => {
    const { formatTimeRange } = createDateFormatter({
      languageTag,
      uses24HourClock,
    });
    expect(
      formatTimeRange(createTimestamp(5, 17), createTimestamp(endDay, 18)),
    ).toMatch(expectedText);
  },
);

test('months are Gregorian in a locale with another default calendar', () => {
  expect(
    createDateFormatter({ languageTag: 'th-TH' }).formatMonth('2020-01'),
  ).toContain('2020');
});

test('a date carries its year unless that is the current one', () => {
  const { formatDate } = createDateFormatter({ languageTag: 'en-GB' });
  expect(formatDate(createTimestamp(5, 12))).toBe('5 Jan 2020');
  expect(formatDate(new Date().toISOString())).not.toMatch(/\d{4}/);
});
