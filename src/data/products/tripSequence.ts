import type { IsoTimestamp } from '../../modules/trips/types';
import type { SqlExecutor } from '../../services/sql';
import { selectValue } from '../rows/statements';

/** Leaves room for the trips that a changed date moves between two others. */
const SEQUENCE_STEP = 1000;

/**
 * A trip's sequence orders its purchases. It is the start time in milliseconds, raised
 * above every stored sequence, so a new trip is the latest even after a wrong clock.
 */
export async function selectNextTripSequence(
  sql: SqlExecutor,
  currentTime: Date,
): Promise<number> {
  const lastSequence = await selectValue<number>(
    sql,
    'SELECT max(sequence) FROM trips',
  );
  return Math.max(currentTime.getTime(), (lastSequence ?? 0) + SEQUENCE_STEP);
}

/** The sequence of a trip that is moved to `completedAt`: after the trip before that time. */
export async function selectTripSequenceAt(
  sql: SqlExecutor,
  tripId: string,
  completedAt: IsoTimestamp,
): Promise<number> {
  const previousSequence = await selectValue<number>(
    sql,
    `SELECT sequence FROM trips WHERE state = 'completed' AND completedAt <= ? AND id <> ?
     ORDER BY completedAt DESC LIMIT 1`,
    [completedAt, tripId],
  );
  return Math.max(Date.parse(completedAt), (previousSequence ?? 0) + 1);
}

interface RestoredSequences {
  backupCreatedAt: IsoTimestamp;
  maxBackupSequence: number;
  currentTime: Date;
}

/**
 * A backup from a phone whose clock was once ahead has sequences in the future. Keeps
 * the trips that this phone started after `backupCreatedAt` later than those.
 */
export async function moveNewerTripsLast(
  tx: SqlExecutor,
  { backupCreatedAt, maxBackupSequence, currentTime }: RestoredSequences,
): Promise<void> {
  await tx.execute(
    `UPDATE trips SET sequence = sequence - ?1 + ?3
     WHERE sequence > ?1 AND sequence <= ?2 AND ?3 > ?2`,
    [Date.parse(backupCreatedAt), currentTime.getTime(), maxBackupSequence],
  );
}
