import { DEFAULT_PRICING } from '../checkout/itemPricing';
import { sumLines } from '../checkout/lineSums';
import { calculateLineTotals } from '../checkout/lineTotals';
import { calculateTripTotals } from '../checkout/tripTotals';
import { estimateTripSequence } from '../products/tripSequence';
import { DEFAULT_TRIP_FIELDS } from '../trips/tripDefaults';
import type { IsoTimestamp } from '../trips/types';
import type { TripRecord, Version1TripRecord } from './records';

/** Version 1 rounded to hundredths whatever the setting. */
const VERSION_1_FRACTION_DIGITS = 2;

/** Gives a version 1 record the amounts that version 1 stored for it. */
export function upgradeTripRecord(
  trip: Version1TripRecord,
  savedAt: IsoTimestamp,
): TripRecord {
  const items = calculateLineTotals(
    trip.items.map(item => ({
      ...DEFAULT_PRICING,
      packageSize: null,
      ...item,
    })),
    VERSION_1_FRACTION_DIGITS,
  );
  return {
    ...trip,
    ...DEFAULT_TRIP_FIELDS,
    ...calculateTripTotals(
      sumLines(items),
      DEFAULT_TRIP_FIELDS,
      VERSION_1_FRACTION_DIGITS,
    ),
    revision: {},
    sequence: estimateTripSequence(trip.startedAt, savedAt),
    items,
  };
}
