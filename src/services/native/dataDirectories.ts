import { DocumentDirectoryPath, mkdir } from 'react-native-fs';

/** nitro-sqlite resolves this name against the system's document directory. */
export const DATABASE_LOCATION = 'database';
export const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/${DATABASE_LOCATION}`;
export const DOCUMENT_DIRECTORY = `${DocumentDirectoryPath}/data`;
/** The default location of react-native-mmkv. */
const FLAG_DIRECTORY = `${DocumentDirectoryPath}/mmkv`;

/**
 * Creates the persistent directories and excludes them, with their content,
 * from iCloud backup. Android ignores the option: its manifest opts out.
 */
export async function prepareDataDirectories(): Promise<void> {
  await Promise.all(
    [DATABASE_DIRECTORY, DOCUMENT_DIRECTORY, FLAG_DIRECTORY].map(directory =>
      mkdir(directory, { NSURLIsExcludedFromBackupKey: true }),
    ),
  );
}
