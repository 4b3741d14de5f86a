const REVOKE_DELAY_MS = 30_000;

/** The delay lets an image load or download that has already begun complete. */
export function releaseObjectUrl(url: string): void {
  setTimeout(() => URL.revokeObjectURL(url), REVOKE_DELAY_MS);
}

/** Keeps one object URL per file until the file changes. */
export function createObjectUrlCache(
  readBlob: (path: string) => Promise<Blob>,
) {
  const urlsByPath = new Map<string, Promise<string>>();

  return {
    getUrl(path: string): Promise<string> {
      const url =
        urlsByPath.get(path) ??
        // As on a phone, a missing file has a URI that fails to load.
        readBlob(path).then(URL.createObjectURL, () => 'data:,');
      urlsByPath.set(path, url);
      return url;
    },

    /** `changedPath` is a file, or a directory with its content. */
    invalidatePath(changedPath: string): void {
      for (const [path, url] of urlsByPath) {
        if (path === changedPath || path.startsWith(`${changedPath}/`)) {
          urlsByPath.delete(path);
          url.then(releaseObjectUrl);
        }
      }
    },
  };
}
