/** `Paths.join` is not enough: it leaves `[`, `]` and `^`, which Android's URI parser rejects. */
export function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

export function decodeFileUri(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}
