import type { DocumentPicker } from '../../src/services/documentPicker';
import type { PreviewStore } from '../previewStore';
import { chooseFile } from './chooseFile';
import type { PreviewFileSystem } from './fileSystem';
import { releaseObjectUrl } from './objectUrls';

export function createDocumentPicker(
  fileSystem: PreviewFileSystem,
  store: PreviewStore,
): DocumentPicker {
  return {
    /** A browser does not report a cancelled download, so the panel simulates one. */
    async saveDocument(path, mimeType) {
      if (store.getState().saveCancelled) {
        return false;
      }
      const blob = new Blob([await fileSystem.readBlob(path)], {
        type: mimeType,
      });
      const link = document.createElement('a');
      link.href = URL.createObjectURL(blob);
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
      releaseObjectUrl(link.href);
      return true;
    },
    async pickDocument() {
      const file = await chooseFile();
      return file && fileSystem.writeTemporaryFile(file, 'tmp');
    },
  };
}
