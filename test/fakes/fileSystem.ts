import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import type { FileSystem } from '../../src/services/fileSystem';

export interface FakeFileSystem extends FileSystem {
  /** Content by absolute path. Tests may read and change it directly. */
  files: Map<string, Uint8Array>;
  directories: Set<string>;
  /** A write of more bytes than this fails with ENOSPC. */
  freeBytes: number;
}

/** An in-memory file system that rejects whatever `FileSystem` says is rejected. */
export function createFakeFileSystem({
  rootDirectory = '/app',
} = {}): FakeFileSystem {
  const files = new Map<string, Uint8Array>();
  const temporaryDirectory = `${rootDirectory}/temporary`;
  const directories = new Set(['/', rootDirectory, temporaryDirectory]);
  const listPaths = () => [...directories, ...files.keys()];
  const hasPath = (path: string) => files.has(path) || directories.has(path);

  function assertExists(path: string) {
    if (!hasPath(path)) {
      throw new Error(`ENOENT: no such file or directory, ${path}`);
    }
  }

  function readFile(path: string) {
    assertExists(path);
    return files.get(path)!;
  }

  const fileSystem: FakeFileSystem = {
    files,
    directories,
    freeBytes: 10_000_000_000,
    documentDirectory: `${rootDirectory}/documents`,
    temporaryDirectory,
    async makeDirectory(path) {
      for (let next = path; !hasPath(next); next = posix.dirname(next)) {
        directories.add(next);
      }
    },
    async listNames(directory) {
      assertExists(directory);
      return listPaths()
        .filter(path => posix.dirname(path) === directory)
        .map(path => posix.basename(path));
    },
    exists: async path => hasPath(path),
    async moveFile(sourcePath, destinationPath) {
      assertExists(posix.dirname(destinationPath));
      if (hasPath(destinationPath)) {
        throw new Error(`EEXIST: file exists, ${destinationPath}`);
      }
      files.set(destinationPath, readFile(sourcePath));
      files.delete(sourcePath);
    },
    async deletePath(rootPath) {
      assertExists(rootPath);
      for (const path of listPaths()) {
        if (path === rootPath || path.startsWith(`${rootPath}/`)) {
          files.delete(path);
          directories.delete(path);
        }
      }
    },
    getFileSize: async path => readFile(path).length,
    async readBytes(path, offset, length) {
      const bytes = readFile(path);
      if (offset < 0 || offset + length > bytes.length) {
        throw new RangeError(
          `offset=${offset}, length=${length} exceeds size=${bytes.length}`,
        );
      }
      return new Uint8Array(bytes.subarray(offset, offset + length));
    },
    async appendBytes(path, bytes) {
      assertExists(posix.dirname(path));
      const writtenBytes = bytes.subarray(0, fileSystem.freeBytes);
      const chunks = [files.get(path) ?? new Uint8Array(), writtenBytes];
      files.set(path, new Uint8Array(Buffer.concat(chunks)));
      if (writtenBytes.length < bytes.length) {
        throw new Error('write failed: ENOSPC (No space left on device)');
      }
    },
    appendFileRange: async (path, source) =>
      appendBytes(
        path,
        await readBytes(source.path, source.offset, source.length),
      ),
    getFileDigest: async path =>
      createHash('sha256').update(readFile(path)).digest('hex'),
    getFreeBytes: async () => fileSystem.freeBytes,
    getImageUri: async (path, revision) => `file://${path}?v=${revision}`,
  };
  // The originals, so that a test's spies see `appendFileRange` as one call.
  const { readBytes, appendBytes } = fileSystem;
  return fileSystem;
}
