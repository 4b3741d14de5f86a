import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { nanoid } from 'nanoid';
import type { DocumentPicker } from '../documentPicker';
import { convertPathToUri, convertUriToPath, splitPath } from './fileUri';
import {
  deleteLibraryOutput,
  moveToTemporaryDirectory,
} from './temporaryFiles';

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

async function copyToTemporaryDirectory(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: nanoid() }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const copyPath = convertUriToPath(copy.localUri);
  try {
    return await moveToTemporaryDirectory(copyPath);
  } finally {
    // keepLocalCopy creates one directory per call.
    await deleteLibraryOutput(splitPath(copyPath).directory);
  }
}

export function createNativeDocumentPicker(): DocumentPicker {
  return {
    async saveDocument(path, mimeType) {
      const results = await saveDocuments({
        sourceUris: [convertPathToUri(path)],
        fileName: splitPath(path).name,
        mimeType,
        // Otherwise iOS moves the source.
        copy: true,
      }).catch(ignoreCancellation);
      if (results?.[0].error) {
        throw new Error(`saveDocuments failed: ${results[0].error}`);
      }
      return results !== null;
    },

    async pickDocument() {
      const documents = await pick().catch(ignoreCancellation);
      return documents && copyToTemporaryDirectory(documents[0].uri);
    },
  };
}
