import { expose } from 'comlink';

async function getDirectory(
  path: string,
  options?: FileSystemGetDirectoryOptions,
) {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

async function locateEntry(path: string) {
  const nameIndex = path.lastIndexOf('/') + 1;
  return {
    directory: await getDirectory(path.slice(0, nameIndex)),
    name: path.slice(nameIndex),
  };
}

async function getFileHandle(path: string, options?: FileSystemGetFileOptions) {
  const { directory, name } = await locateEntry(path);
  return directory.getFileHandle(name, options);
}

async function getFile(path: string) {
  return (await getFileHandle(path)).getFile();
}

function exists(path: string) {
  return Promise.any([getFileHandle(path), getDirectory(path)]).then(
    () => true,
    () => false,
  );
}

const filesApi = {
  exists,

  async makeDirectory(path: string) {
    await getDirectory(path, { create: true });
  },

  async listNames(path: string) {
    const names: string[] = [];
    for await (const name of (await getDirectory(path)).keys()) {
      names.push(name);
    }
    return names;
  },

  async moveFile(sourcePath: string, destinationPath: string) {
    if (await exists(destinationPath)) {
      throw new Error(`destinationPath already exists: ${destinationPath}`);
    }
    const { directory, name } = await locateEntry(destinationPath);
    await (await getFileHandle(sourcePath)).move(directory, name);
  },

  async deletePath(path: string) {
    const { directory, name } = await locateEntry(path);
    await directory.removeEntry(name, { recursive: true });
  },

  async getFileSize(path: string) {
    return (await getFile(path)).size;
  },

  async getFileDigest(path: string) {
    const content = await (await getFile(path)).arrayBuffer();
    const digest = await crypto.subtle.digest('SHA-256', content);
    return Array.from(new Uint8Array(digest), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  },

  async readBytes(path: string, offset: number, length: number) {
    const file = await getFile(path);
    const end = offset + length;
    if (end > file.size) {
      throw new RangeError(
        `offset + length must not exceed ${file.size}, received ${end} for ${path}`,
      );
    }
    return new Uint8Array(await file.slice(offset, end).arrayBuffer());
  },

  /** Copies the bytes: an OPFS `File` becomes unreadable when its entry changes. */
  async readBlob(path: string) {
    const file = await getFile(path);
    return new Blob([await file.arrayBuffer()], { type: file.type });
  },

  /** Replaces the file atomically. */
  async writeBlob(path: string, blob: Blob) {
    const handle = await getFileHandle(path, { create: true });
    await blob.stream().pipeTo(await handle.createWritable());
  },

  /** Writes in place; `createWritable` would copy the whole file for each chunk. */
  async appendBytes(path: string, bytes: Uint8Array) {
    const handle = await getFileHandle(path, { create: true });
    const accessHandle = await handle.createSyncAccessHandle();
    try {
      accessHandle.write(bytes, { at: accessHandle.getSize() });
    } finally {
      accessHandle.close();
    }
  },
};

export type FilesApi = typeof filesApi;

expose(filesApi);
