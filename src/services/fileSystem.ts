export interface FileRange {
  path: string;
  offset: number;
  length: number;
}

/** Every service exchanges absolute paths without a `file://` scheme. */
export interface FileSystem {
  /** Persistent, and excluded from system backups. Can move between launches. */
  documentDirectory: string;
  /** Holds only TagTally's temporary files: every service writes its output here. */
  temporaryDirectory: string;
  /** Creates missing parents; succeeds when the directory exists. */
  makeDirectory(path: string): Promise<void>;
  /** The names of files and subdirectories. Rejects for a missing directory. */
  listNames(directory: string): Promise<string[]>;
  exists(path: string): Promise<boolean>;
  /** Rejects when `destinationPath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. Rejects for a missing path. */
  deletePath(path: string): Promise<void>;
  getFileSize(path: string): Promise<number>;
  /** `offset + length` must not exceed the file size. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates a missing file. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Like `readBytes` and `appendBytes`, but no JavaScript loop visits the bytes. */
  appendFileRange(path: string, source: FileRange): Promise<void>;
  /** The SHA-256 of the content in hexadecimal, calculated natively. */
  getFileDigest(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
  /** A URI for `Image` that differs for each `revision`, bypassing its cache. */
  getImageUri(path: string, revision: number): Promise<string>;
}
