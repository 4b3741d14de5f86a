import type { TripRecord } from '../../modules/backup/records';
import type { SqlExecutor } from '../../services/sql';
import { readTripRecords } from '../salvage/readTripRecords';
import type { TripCounts } from '../types';
import type { ReportProgress } from './progress';

const CHUNK_TEXT_LENGTH = 128_000;

interface TripExporter {
  serializeTrip(trip: TripRecord): Promise<string> | string;
  writeChunk(serializedTrips: string[]): Promise<void>;
}

/** Serializes every readable trip, oldest first, holding one chunk of text at a time. */
export async function exportTrips(
  sql: SqlExecutor,
  reportProgress: ReportProgress,
  { serializeTrip, writeChunk }: TripExporter,
): Promise<TripCounts> {
  let chunk = { texts: [] as string[], textLength: 0 };
  const counts = await readTripRecords(sql, reportProgress, async trips => {
    for (const trip of trips) {
      const text = await serializeTrip(trip);
      chunk.texts.push(text);
      chunk.textLength += text.length;
      if (chunk.textLength >= CHUNK_TEXT_LENGTH) {
        await writeChunk(chunk.texts);
        chunk = { texts: [], textLength: 0 };
      }
    }
  });
  if (chunk.textLength > 0) {
    await writeChunk(chunk.texts);
  }
  await reportProgress(1);
  return counts;
}
