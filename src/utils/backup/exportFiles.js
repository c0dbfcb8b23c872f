const padNumber = value => String(value).padStart(2, '0');

/** Returns a name such as "piecewise-backup-2027-01-08.zip", with the local date. */
export function createExportName(subject, clock, extension) {
  const date = new Date(clock.getTime());
  const day = `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
  return `piecewise-${subject}-${day}.${extension}`;
}

/** Never rejects: the cache is cleared at the next launch anyway. `uri` may be null. */
export async function discardCacheFile(files, uri) {
  if (uri) await files.deleteUri(uri).catch(() => {});
}

/** Offers the cache `file` in the system's save dialog, then discards it. Resolves to whether it was saved. */
export async function saveCacheFile({ files, sharing }, file) {
  try {
    return await sharing.saveFile(file);
  } finally {
    await discardCacheFile(files, file.uri);
  }
}
