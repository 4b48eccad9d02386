import { File, Paths } from 'expo-file-system';

// The iOS container moves on every update, so absolute locations are resolved at each use and never stored.

/** Returns the `file://` URI of a `FileStore` path. */
export function resolveUri(relativePath: string): string {
  return new File(Paths.document, relativePath).uri;
}

/** Returns the plain absolute path of a `FileStore` path, for libraries that do not decode URIs. */
export function resolvePath(relativePath: string): string {
  return decodeURIComponent(resolveUri(relativePath).replace(/^file:\/\//, ''));
}
