import { randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { openChecksumCache } from '../../../src/data/backup/zipChecksums';
import { openZipReader } from '../../../src/data/backup/zipReader';
import { createZipWriter } from '../../../src/data/backup/zipWriter';
import { createFakeFileSystem } from '../../fakes/fileSystem';
import { editDirectory } from '../support/zipEdits';

const ZIP_PATH = '/app/a.zip';
const PHOTO_PATH = '/app/a.jpg';
const OUTPUT_PATH = '/app/output.jpg';
const CACHE_PATH = '/app/checksums.json';
const createPhoto = () => new Uint8Array(randomBytes(5000));

let fileSystem;
let photo;

beforeEach(() => {
  fileSystem = createFakeFileSystem();
  photo = createPhoto();
  fileSystem.files.set(PHOTO_PATH, photo);
});

async function writeArchive() {
  fileSystem.files.delete(ZIP_PATH);
  const photoFiles = { getPath: name => `/app/${name}` };
  const checksums = await openChecksumCache({ fileSystem, photoFiles });
  const zip = createZipWriter(fileSystem, ZIP_PATH);
  await zip.addFile('a.jpg', PHOTO_PATH, await checksums.getCrc32(PHOTO_PATH));
  await zip.addEntry('a.json', strToU8('[]'));
  await zip.close();
  await checksums.save();
  return fileSystem.files.get(ZIP_PATH);
}

function openArchive(bytes) {
  fileSystem.files.set(ZIP_PATH, bytes);
  return openZipReader(fileSystem, ZIP_PATH);
}

async function extractPhoto(archive) {
  await (await openArchive(archive)).extractEntry('a.jpg', OUTPUT_PATH);
  return fileSystem.files.get(OUTPUT_PATH);
}

test('another reader unpacks an added file and entry', async () => {
  expect(unzipSync(await writeArchive())).toEqual({
    'a.jpg': photo,
    'a.json': new Uint8Array(strToU8('[]')),
  });
});

test('a stream reaches the disk before it ends', async () => {
  const text = randomBytes(50_000).toString('hex');
  const zip = createZipWriter(fileSystem, ZIP_PATH);
  await zip.addStream('a.txt', async writeBytes => {
    await writeBytes(strToU8(text));
    expect(await fileSystem.getFileSize(ZIP_PATH)).toBeGreaterThan(25_000);
    await writeBytes(strToU8(text));
  });
  await zip.close();

  const reader = await openZipReader(fileSystem, ZIP_PATH);
  expect(strFromU8(await reader.readEntry('a.txt'))).toBe(text + text);
});

describe('the checksum cache', () => {
  test('spares a repeat backup from reading the photo', async () => {
    await writeArchive();
    const readBytes = jest.spyOn(fileSystem, 'readBytes');
    const archive = await writeArchive();
    expect(readBytes.mock.calls.map(([path]) => path)).toEqual([CACHE_PATH]);
    expect(await extractPhoto(archive)).toEqual(photo);
  });

  test('follows a replaced photo of the same size, and drops the old value', async () => {
    await writeArchive();
    const replacement = createPhoto();
    fileSystem.files.set(PHOTO_PATH, replacement);
    expect(await extractPhoto(await writeArchive())).toEqual(replacement);
    const { entries } = JSON.parse(strFromU8(fileSystem.files.get(CACHE_PATH)));
    expect(entries).toEqual([[expect.any(String), crc32(replacement)]]);
  });

  test.each([
    ['cut short', text => text.slice(0, -5)],
    ['changed in a value', text => text.replace(/(\d)\]\]/, '$11]]')],
    ['of another shape', () => '{"entries":7}'],
  ])('is ignored when %s', async (_, damageText) => {
    await writeArchive();
    const text = strFromU8(fileSystem.files.get(CACHE_PATH));
    fileSystem.files.set(CACHE_PATH, strToU8(damageText(text)));
    expect(await extractPhoto(await writeArchive())).toEqual(photo);
  });
});

describe('extractEntry', () => {
  test('unpacks a photo that was zipped again with Deflate', async () => {
    expect(await extractPhoto(zipSync({ 'a.jpg': photo }))).toEqual(photo);
  });

  test.each([
    ['content', 1000],
    ['local header', 29],
  ])('writes nothing after damage to the %s', async (_, offset) => {
    const archive = await writeArchive();
    archive[offset] += 128;
    const reader = await openArchive(archive);
    expect(await reader.extractEntry('a.jpg', OUTPUT_PATH)).toBe(false);
    expect(await fileSystem.exists(OUTPUT_PATH)).toBe(false);
  });

  test('reports a missing entry', async () => {
    const reader = await openArchive(await writeArchive());
    expect(reader.getEntrySize('a.jpg')).toBe(photo.length);
    expect(reader.getEntrySize('b.jpg')).toBeNull();
    expect(await reader.extractEntry('b.jpg', OUTPUT_PATH)).toBe(false);
  });
});

test.each([
  ['a ZipCrypto password', 1, 8, 'encryptedBackup'],
  ['an AES password', 1, 99, 'encryptedBackup'],
  ['Deflate64', 0, 9, 'unsupportedCompression'],
  ['LZMA', 0, 14, 'unsupportedCompression'],
])('a refusal names %s', async (_, flags, method, code) => {
  const reader = await openArchive(
    editDirectory(await writeArchive(), 8, flags + method * 2 ** 16),
  );
  const expectedError = expect.objectContaining({ code });
  expect(() => reader.getEntrySize('a.jpg')).toThrow(expectedError);
  await expect(reader.readEntry('a.json')).rejects.toEqual(expectedError);
  await expect(reader.extractEntry('a.jpg', OUTPUT_PATH)).rejects.toEqual(
    expectedError,
  );
});
