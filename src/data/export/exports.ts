import dayjs from 'dayjs';
import { strToU8 } from 'fflate';
import { formatCsvHeader, formatCsvTrip } from '../../modules/export/csv';
import {
  formatWorkbookParts,
  getSheetPath,
} from '../../modules/export/workbook';
import {
  createSheetFormatter,
  SHEETS,
  type SpreadsheetLabels,
} from '../../modules/export/worksheet';
import { exportTrips } from '../backup/exportTrips';
import { createProgressReporter } from '../backup/progress';
import { createZipWriter } from '../backup/zipWriter';
import { getSettings } from '../operations/settings';
import type { StorageContext } from '../storageContext';
import type { ExportResult, TransferOptions, TripCounts } from '../types';

async function createExportFile(
  { temporaryFiles, getCurrentTime }: StorageContext,
  content: string,
  extension: string,
  write: (path: string) => Promise<TripCounts>,
): Promise<ExportResult> {
  const date = dayjs(getCurrentTime()).format('YYYY-MM-DD');
  return temporaryFiles.createFile(
    `TagTally-${content}-${date}.${extension}`,
    write,
  );
}

export async function createCsvExport(
  context: StorageContext,
  options: TransferOptions,
): Promise<ExportResult> {
  const { database, fileSystem } = context;
  const settings = await getSettings(context);
  return createExportFile(context, 'items', 'csv', async path => {
    const appendText = (text: string) =>
      fileSystem.appendBytes(path, strToU8(text));
    await appendText(formatCsvHeader(settings));
    return exportTrips(database, createProgressReporter(options), {
      serializeTrip: trip => formatCsvTrip(trip, settings),
      writeChunk: texts => appendText(texts.join('')),
    });
  });
}

/** Reads the history once per sheet, because a zip entry is written in one piece. */
export async function createSpreadsheetExport(
  context: StorageContext,
  labels: SpreadsheetLabels,
  options: TransferOptions,
): Promise<ExportResult> {
  const { database, fileSystem } = context;
  const reportProgress = createProgressReporter(options);
  const parts = formatWorkbookParts(
    SHEETS.map(({ id }) => labels.sheets[id]),
    (await getSettings(context)).fractionDigits,
  );
  return createExportFile(context, 'trips', 'xlsx', async path => {
    const zip = createZipWriter(fileSystem, path);
    for (const [name, xml] of Object.entries(parts)) {
      await zip.addEntry(name, strToU8(xml));
    }
    const addSheet = (index: 0 | 1) =>
      zip.addStream(getSheetPath(index), async writeBytes => {
        const formatter = createSheetFormatter(SHEETS[index], labels);
        await writeBytes(strToU8(formatter.formatStart()));
        const counts = await exportTrips(
          database,
          (ratio = 0) => reportProgress((index + ratio) / SHEETS.length),
          {
            serializeTrip: formatter.formatTrip,
            writeChunk: texts => writeBytes(strToU8(texts.join(''))),
          },
        );
        await writeBytes(strToU8(formatter.end));
        return counts;
      });
    await addSheet(0);
    const counts = await addSheet(1);
    await zip.close();
    return counts;
  });
}
