import { createHash } from 'node:crypto';
import { Platform } from 'react-native';

/** The space and the percent sign expose a missing or repeated URI conversion. */
export const CONTAINER = '/container/100% app';
export const CONTAINER_URI = 'file:///container/100%25%20app';

/** Maps each path to its content, or to null for a directory. */
export const disk = {
  entries: new Map<string, Buffer | null>(),
  backupExclusions: new Set<string>(),
  freeBytes: 0,
};

export function resetDisk() {
  disk.entries = new Map(
    ['Documents', 'Caches', 'tmp'].map(name => [`${CONTAINER}/${name}`, null]),
  );
  disk.backupExclusions.clear();
  disk.freeBytes = 2 ** 30;
}

export function writeFile(path: string, content = 'content') {
  disk.entries.set(path, Buffer.from(content));
}

export function listPathsUnder(directory: string) {
  return [...disk.entries.keys()].filter(path =>
    path.startsWith(`${directory}/`),
  );
}

export function listFilePaths() {
  return listPathsUnder(CONTAINER).filter(path => disk.entries.get(path));
}

export function createNativeError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}

function getParent(path: string) {
  return path.slice(0, path.lastIndexOf('/'));
}

function getEntry(path: string) {
  if (!disk.entries.has(path)) {
    throw createNativeError(
      'ENOENT',
      `ENOENT: no such file or directory, open '${path}'`,
    );
  }
  return disk.entries.get(path);
}

/** Follows RNFSManager.m or RNFSManager.java, according to `Platform.OS`. */
export const fileModule = {
  RNFSDocumentDirectoryPath: `${CONTAINER}/Documents`,
  RNFSCachesDirectoryPath: `${CONTAINER}/Caches`,
  RNFSTemporaryDirectoryPath: `${CONTAINER}/tmp`,
  addListener() {},
  removeListeners() {},
  exists: async path => disk.entries.has(path),
  stat: async path => ({ size: getEntry(path).length }),
  getFSInfo: async () => ({ totalSpace: 2 ** 36, freeSpace: disk.freeBytes }),
  async mkdir(path, options) {
    for (let parent = path; parent; parent = getParent(parent)) {
      disk.entries.set(parent, null);
    }
    if (options.NSURLIsExcludedFromBackupKey) {
      disk.backupExclusions.add(path);
    }
  },
  async readDir(directory) {
    getEntry(directory);
    return listPathsUnder(directory)
      .filter(path => getParent(path) === directory)
      .map(path => ({ path, name: path.slice(directory.length + 1) }));
  },
  async unlink(path) {
    getEntry(path);
    [path, ...listPathsUnder(path)].forEach(entry =>
      disk.entries.delete(entry),
    );
  },
  async moveFile(sourcePath, destinationPath) {
    getEntry(getParent(destinationPath));
    if (Platform.OS === 'ios' && disk.entries.has(destinationPath)) {
      throw createNativeError(
        'ENSCOCOAERRORDOMAIN516',
        'The item already exists.',
      );
    }
    disk.entries.set(destinationPath, getEntry(sourcePath));
    disk.entries.delete(sourcePath);
  },
  async read(path, length, position) {
    const end =
      Platform.OS === 'ios' && length === 0 ? undefined : position + length;
    return getEntry(path).subarray(position, end).toString('base64');
  },
  hash: async (path, algorithm) =>
    createHash(algorithm).update(getEntry(path)).digest('hex'),
  async appendFile(path, base64) {
    getEntry(getParent(path));
    if (disk.freeBytes === 0) {
      throw Platform.OS === 'ios'
        ? createNativeError('ERNFS0', 'The operation couldn’t be completed.')
        : createNativeError('EUNSPECIFIED', 'write failed: ENOSPC');
    }
    const content = disk.entries.get(path) ?? Buffer.alloc(0);
    disk.entries.set(
      path,
      Buffer.concat([content, Buffer.from(base64, 'base64')]),
    );
  },
};
