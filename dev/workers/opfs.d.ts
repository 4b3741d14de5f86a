/** The worker-side OPFS members that TypeScript's DOM library omits. */
interface FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{
    getSize(): number;
    write(bytes: Uint8Array, options: { at: number }): number;
    close(): void;
  }>;
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}
