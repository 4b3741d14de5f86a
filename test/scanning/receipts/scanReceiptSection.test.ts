import { scanReceiptSection } from '../../../src/scanning/receipts/scanReceiptSection';
import { createFakeFileSystem } from '../../fakes/fileSystem';
import { createFakeImageResizer } from '../../fakes/imageResizer';
import { DOLLARS } from '../../modules/receipts/support/receiptText';

const BALANCED = ['MILK 1.29', 'RICE 2.35', 'TOTAL 3.64'];
const MISREAD = ['MILK 1.29', 'RICE 2.85', 'TOTAL 3.64'];
const ENGINE_ERROR = new Error('Recognition failed');

async function scanPhoto(passes) {
  const fileSystem = createFakeFileSystem();
  const photoPath = `${fileSystem.temporaryDirectory}/photo.jpg`;
  await fileSystem.appendBytes(photoPath, new Uint8Array(8));
  const readLines = jest.fn(async () => {
    const pass = passes[readLines.mock.calls.length - 1];
    if (pass instanceof Error) {
      throw pass;
    }
    return pass.map(text => ({ text, height: 20 }));
  });
  const outcome = await scanReceiptSection(
    {
      fileSystem,
      imageResizer: createFakeImageResizer(fileSystem),
      priceReader: { readLines },
    },
    { photoPath, earlierSections: [], syntax: DOLLARS },
  ).then(
    ({ reading }) => (reading.isBalanced ? 'balanced' : 'unbalanced'),
    () => 'rejected',
  );
  return {
    outcome,
    passCount: readLines.mock.calls.length,
    fileCount: fileSystem.files.size,
  };
}

test.each([
  ['a balanced first pass', [BALANCED], 'balanced'],
  ['a better second pass', [MISREAD, BALANCED], 'balanced'],
  ['a failed second pass', [MISREAD, ENGINE_ERROR], 'unbalanced'],
  ['a section without a total', [BALANCED.slice(0, 2)], 'unbalanced'],
  ['a failed first pass', [ENGINE_ERROR], 'rejected'],
])('leaves no file after %s', async (_name, passes, outcome) => {
  expect(await scanPhoto(passes)).toEqual({
    outcome,
    passCount: passes.length,
    fileCount: 0,
  });
});
