const FILE_SCHEME = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** A bare path is returned unchanged, because it is not percent-encoded. */
export function convertUriToPath(uriOrPath: string): string {
  return uriOrPath.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uriOrPath.slice(FILE_SCHEME.length))
    : uriOrPath;
}

export function splitPath(path: string): { directory: string; name: string } {
  const separatorIndex = path.lastIndexOf('/');
  return {
    directory: path.slice(0, separatorIndex),
    name: path.slice(separatorIndex + 1),
  };
}
