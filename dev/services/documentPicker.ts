import type { DocumentPicker } from '../../src/services/documentPicker';
import { chooseFile } from './chooseFile';
import type { PreviewFileSystem } from './fileSystem';
import { releaseObjectUrl } from './objectUrls';

export function createDocumentPicker(
  fileSystem: PreviewFileSystem,
): DocumentPicker {
  return {
    /** Resolves true, because a browser does not report a cancelled download. */
    async saveDocument(path, mimeType) {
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
