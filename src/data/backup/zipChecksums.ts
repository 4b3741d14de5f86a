import { strFromU8, strToU8 } from 'fflate';
import { sumValues } from '../../modules/checkout/amounts';
import type { FileSystem } from '../../services/fileSystem';
import { ignoreError } from '../errors';
import { deleteIfExists } from '../files/optionalPaths';
import type { PhotoFiles } from '../files/photoFiles';
import { calculateCrc32 } from './zipFormat';

interface ChecksumCache {
  getCrc32(path: string): Promise<number>;
  /** Keeps the checksums that were requested and drops the others. Never rejects. */
  save(): Promise<void>;
}

type Crc32ByDigest = Map<string, number>;

const CACHE_FILE_NAME = 'checksums.json';

async function readFile(fileSystem: FileSystem, path: string) {
  return fileSystem.readBytes(path, 0, await fileSystem.getFileSize(path));
}

function sumChecksums(checksums: Crc32ByDigest): number {
  return sumValues([...checksums.values()]);
}

/** The stored sum exposes a damaged value, which would cost a photo on restore. */
async function readCache(fileSystem: FileSystem, path: string) {
  try {
    const json = JSON.parse(strFromU8(await readFile(fileSystem, path), true));
    const checksums: Crc32ByDigest = new Map(json.entries);
    return sumChecksums(checksums) === json.sum ? checksums : null;
  } catch {
    return null;
  }
}

/**
 * CRC-32 is a JavaScript loop, which is slow on Hermes. Each result is cached
 * under the file's natively calculated digest, so it cannot become stale.
 */
export async function openChecksumCache({
  fileSystem,
  photoFiles,
}: {
  fileSystem: FileSystem;
  photoFiles: Pick<PhotoFiles, 'getPath'>;
}): Promise<ChecksumCache> {
  const cachePath = photoFiles.getPath(CACHE_FILE_NAME);
  const storedChecksums = await readCache(fileSystem, cachePath);
  const checksums: Crc32ByDigest = new Map();

  async function writeCache() {
    await deleteIfExists(fileSystem, cachePath);
    if (checksums.size > 0) {
      const json = { sum: sumChecksums(checksums), entries: [...checksums] };
      await fileSystem.appendBytes(cachePath, strToU8(JSON.stringify(json)));
    }
  }

  return {
    async getCrc32(path) {
      const digest = await fileSystem.getFileDigest(path);
      const crc32 =
        storedChecksums?.get(digest) ??
        calculateCrc32(await readFile(fileSystem, path));
      checksums.set(digest, crc32);
      return crc32;
    },
    save: () => writeCache().catch(ignoreError),
  };
}
