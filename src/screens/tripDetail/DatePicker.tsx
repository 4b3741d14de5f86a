import dayjs, { type Dayjs } from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/ui/primitives/AppText';
import { IconButton } from '../../components/ui/primitives/IconButton';
import { Touchable } from '../../components/ui/primitives/Touchable';
import {
  useDateFormatter,
  usePreferences,
} from '../../hooks/shared/usePreferences';
import {
  DAYS_PER_WEEK,
  listCalendarDays,
} from '../../modules/calendar/calendarDays';
import type { IsoTimestamp } from '../../modules/trips/types';
import { createStyleHook } from '../../theme/appTheme';
import { radius, size } from '../../theme/tokens';

const MAX_CELL_SCALE = 1.3;

interface DatePickerProps {
  value: IsoTimestamp;
  /** Receives the chosen day at the local time of `value`. */
  onChange(value: IsoTimestamp): void;
}

/** A month calendar of the days up to today. */
export function DatePicker({ value, onChange }: DatePickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMonth, formatWeekday, formatLongDate } = useDateFormatter();
  const today = dayjs();
  // A date from a wrong clock can lie years ahead, where no day can be chosen.
  const [month, setMonth] = useState(() =>
    today.isBefore(value)
      ? dayjs(value).year(today.year()).month(today.month())
      : dayjs(value),
  );
  const days = listCalendarDays(month, usePreferences().region);

  function renderDay(day: Dayjs) {
    const timestamp = day.toISOString();
    if (!day.isSame(month, 'month')) {
      return <View key={timestamp} style={styles.cell} />;
    }
    const isSelected = day.isSame(value, 'day');
    return (
      <Touchable
        key={timestamp}
        role="radio"
        aria-label={formatLongDate(timestamp)}
        aria-checked={isSelected}
        disabled={day.isAfter(today, 'day')}
        onPress={() => onChange(timestamp)}
        style={[styles.cell, isSelected && styles.selected]}
      >
        <AppText
          color={isSelected ? 'onBrand' : 'text'}
          maxScale={MAX_CELL_SCALE}
        >
          {day.date()}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('analytics.previousMonth')}
          onPress={() => setMonth(month.subtract(1, 'month'))}
        />
        <AppText
          variant="strong"
          isCentered
          maxScale={MAX_CELL_SCALE}
          style={styles.month}
        >
          {formatMonth(month.format('YYYY-MM'))}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('analytics.nextMonth')}
          disabled={!month.isBefore(today, 'month')}
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </View>
      <View
        role="radiogroup"
        aria-label={t('tripDetail.date')}
        style={styles.grid}
      >
        {days.slice(0, DAYS_PER_WEEK).map(day => (
          <View aria-hidden key={day.day()} style={styles.cell}>
            <AppText
              variant="small"
              color="mutedText"
              maxScale={MAX_CELL_SCALE}
            >
              {formatWeekday(day.toISOString())}
            </AppText>
          </View>
        ))}
        {days.map(renderDay)}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '14.28%',
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  selected: { backgroundColor: palette.brandFill },
}));
