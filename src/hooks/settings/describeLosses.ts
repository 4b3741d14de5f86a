import type { TFunction } from 'i18next';
import type { ReadReport } from '../../data/types';

/** One sentence for each kind of loss. Empty when everything was read. */
export function describeLosses(
  t: TFunction,
  report: Partial<ReadReport>,
): string {
  const { lostTripCount, incompleteTripCount, lostPhotoCount } = report;
  return [
    lostTripCount && t('losses.trips', { count: lostTripCount }),
    incompleteTripCount &&
      t('losses.incompleteTrips', { count: incompleteTripCount }),
    lostPhotoCount && t('losses.photos', { count: lostPhotoCount }),
    report.hasLostRecords && t('losses.records'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** `losses` is empty for a complete rescue. */
export function describeRescue(t: TFunction, report: ReadReport) {
  const hint = t('recovery.restoreHint');
  if (report.tripCount === 0) {
    return { title: t('recovery.noneRescued'), losses: hint };
  }
  const losses = describeLosses(t, report);
  return {
    title: t('recovery.rescued', { count: report.tripCount }),
    losses: losses && `${losses} ${hint}`,
  };
}
