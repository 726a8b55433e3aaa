/** Appends the percent-encoded `relativePath` to `directoryUri`, which must end in a slash. */
export function joinUriPath(directoryUri: string, relativePath: string): string {
  return directoryUri + relativePath.split('/').map(encodeURIComponent).join('/');
}
