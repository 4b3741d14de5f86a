const VFS_NAME = 'memory-files';

/** Installs a SQLite VFS whose database and journal bytes tests can read. */
function installMemoryVfs({ capi, wasm, vfs }, mountedDisks) {
  const handles = new Map();
  const returnOk = () => capi.SQLITE_OK;

  function resolvePath(pathPointer) {
    const [mountId, name] = wasm.cstrToJs(pathPointer).split('/');
    return { disk: mountedDisks.get(mountId), name };
  }

  const ioMethods = {
    xRead(pointer, target, length, offset) {
      const { buffer, size } = handles.get(pointer).file;
      const start = Number(offset);
      const bytes = buffer.subarray(start, Math.min(start + length, size));
      wasm.heap8u().set(bytes, target);
      wasm.heap8u().fill(0, target + bytes.length, target + length);
      return bytes.length < length ? capi.SQLITE_IOERR_SHORT_READ : 0;
    },
    xWrite(pointer, source, length, offset) {
      const { disk, file } = handles.get(pointer);
      const end = Number(offset) + length;
      if (disk.isFull && end > file.size) {
        return capi.SQLITE_FULL;
      }
      if (end > file.buffer.length) {
        const buffer = new Uint8Array(end * 2);
        buffer.set(file.buffer);
        file.buffer = buffer;
      }
      const bytes = wasm.heap8u().subarray(source, source + length);
      file.buffer.set(bytes, Number(offset));
      file.size = Math.max(file.size, end);
      return 0;
    },
    xTruncate(pointer, size) {
      const { file } = handles.get(pointer);
      file.buffer.fill(0, Number(size), file.size);
      file.size = Number(size);
      return 0;
    },
    xFileSize(pointer, output) {
      wasm.poke64(output, handles.get(pointer).file.size);
      return 0;
    },
    xCheckReservedLock(_pointer, output) {
      wasm.poke32(output, 0);
      return 0;
    },
    xClose(pointer) {
      handles.delete(pointer);
      return 0;
    },
    xSync: returnOk,
    xLock: returnOk,
    xUnlock: returnOk,
    xFileControl: () => capi.SQLITE_NOTFOUND,
    xSectorSize: () => 4096,
    xDeviceCharacteristics: () => 0,
  };

  const ioStruct = Object.assign(new capi.sqlite3_io_methods(), {
    $iVersion: 1,
  });
  const defaultVfs = new capi.sqlite3_vfs(capi.sqlite3_vfs_find(null));
  const vfsStruct = Object.assign(new capi.sqlite3_vfs(), {
    $iVersion: 2,
    $szOsFile: capi.sqlite3_file.structInfo.sizeof,
    $mxPathname: 512,
    $xRandomness: defaultVfs.$xRandomness,
    $xCurrentTimeInt64: defaultVfs.$xCurrentTimeInt64,
  });

  const vfsMethods = {
    xOpen(_vfs, path, pointer) {
      const { disk, name } = resolvePath(path);
      const file = disk.files.get(name) || {
        buffer: new Uint8Array(),
        size: 0,
      };
      disk.files.set(name, file);
      handles.set(pointer, { disk, file });
      wasm.pokePtr(pointer, ioStruct.pointer);
      return 0;
    },
    xDelete(_vfs, path) {
      const { disk, name } = resolvePath(path);
      disk.files.delete(name);
      return 0;
    },
    xAccess(_vfs, path, _flags, output) {
      const { disk, name } = resolvePath(path);
      wasm.poke32(output, Number(disk.files.has(name)));
      return 0;
    },
    xFullPathname(_vfs, path, size, output) {
      wasm.cstrncpy(output, path, size);
      return 0;
    },
  };

  vfs.installVfs({
    io: { struct: ioStruct, methods: ioMethods },
    vfs: { struct: vfsStruct, methods: vfsMethods, name: VFS_NAME },
  });
}

/** Runs outside Jest's sandbox: sqlite-wasm is ESM-only and rejects another realm's functions. */
async function loadMemorySqlite() {
  const { default: loadSqlite } = await import('@sqlite.org/sqlite-wasm');
  // A failed statement throws; without this it is also logged.
  global.sqlite3ApiConfig = { warn() {} };
  const sqlite3 = await loadSqlite();
  const mountedDisks = new Map();
  let mountCount = 0;
  installMemoryVfs(sqlite3, mountedDisks);

  return (disk, name) => {
    const mountId = String(mountCount++);
    mountedDisks.set(mountId, disk);
    const database = new sqlite3.oo1.DB(`${mountId}/${name}`, 'c', VFS_NAME);
    database.onclose = { after: () => mountedDisks.delete(mountId) };
    return database;
  };
}

module.exports = { loadMemorySqlite };
