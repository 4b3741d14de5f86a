import { describeEachPlatform, nativeModules } from './mocks/nativeModules';
import { createNativeDocumentPicker } from '../../src/services/native/nativeDocumentPicker';
import { TEMPORARY_DIRECTORY } from '../../src/services/native/temporaryFiles';
import {
  CONTAINER,
  CONTAINER_URI,
  createNativeError,
  fileModule,
  listPathsUnder,
  writeFile,
} from './mocks/fileModule';

const { pick, keepLocalCopy, saveDocument, writeDocuments } =
  nativeModules.RNDocumentPicker;
const picker = createNativeDocumentPicker();
const CANCELLATION = createNativeError(
  'OPERATION_CANCELED',
  'user canceled the document picker',
);

const saveBackup = () =>
  picker.saveDocument(`${CONTAINER}/my backup.zip`, 'application/zip');

describeEachPlatform(platform => {
  const uri = {
    android: 'content://com.android.providers.downloads.documents/document/7',
    ios: `${CONTAINER_URI}/tmp/app.tagtally-Inbox/backup.zip`,
  }[platform];
  const showSaveDialog = { android: saveDocument, ios: writeDocuments }[
    platform
  ];

  beforeEach(() => {
    pick.mockResolvedValue([{ uri, name: null, type: 'application/zip' }]);
    saveDocument.mockResolvedValue({ uri });
    writeDocuments.mockResolvedValue([
      { uri, name: 'my backup.zip', error: null },
    ]);
  });

  test('saves a copy under the name of the source', async () => {
    expect(await saveBackup()).toBe(true);
    expect(showSaveDialog).toHaveBeenCalledWith({
      sourceUris: [`${CONTAINER_URI}/my%20backup.zip`],
      fileName: 'my backup.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  test('rejects when the result of a save carries an error', async () => {
    writeDocuments.mockResolvedValue([
      { uri, name: null, error: 'No output stream found' },
    ]);
    await expect(saveBackup()).rejects.toThrow('No output stream found');
  });

  test('distinguishes cancellation from failure', async () => {
    showSaveDialog.mockRejectedValue(CANCELLATION);
    pick.mockRejectedValue(CANCELLATION);
    expect(await saveBackup()).toBe(false);
    expect(await picker.pickDocument()).toBeNull();

    const error = createNativeError('ASYNC_OP_IN_PROGRESS', 'in progress');
    pick.mockRejectedValue(error);
    await expect(picker.pickDocument()).rejects.toBe(error);
  });

  test('leaves a picked document in the temporary directory only', async () => {
    keepLocalCopy.mockImplementation(async ({ files: [file] }) => {
      await fileModule.mkdir(`${CONTAINER}/Caches/unique`, {});
      writeFile(`${CONTAINER}/Caches/unique/${file.fileName}`);
      const localUri = `${CONTAINER_URI}/Caches/unique/${file.fileName}`;
      return [{ status: 'success', sourceUri: file.uri, localUri }];
    });

    const path = await picker.pickDocument();

    expect(keepLocalCopy.mock.calls[0][0]).toMatchObject({
      files: [{ uri }],
      destination: 'cachesDirectory',
    });
    expect(listPathsUnder(`${CONTAINER}/Caches`)).toEqual([
      TEMPORARY_DIRECTORY,
      path,
    ]);
    expect(listPathsUnder(TEMPORARY_DIRECTORY)).toEqual([path]);
  });

  test('rejects when the local copy fails', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'error', sourceUri: uri, copyError: 'write failed: ENOSPC' },
    ]);
    await expect(picker.pickDocument()).rejects.toThrow('ENOSPC');
  });
});
