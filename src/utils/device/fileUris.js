const FILE_SCHEME = 'file://';

// react-native-fs strips the scheme from a URI but does not percent-decode it, so it is given paths only.

/** Returns the absolute path of a file URI. A bare path is returned unchanged. */
export function convertUriToPath(uri) {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

export function convertPathToUri(absolutePath) {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

export function getParentDirectory(path) {
  return path.slice(0, path.lastIndexOf('/'));
}
