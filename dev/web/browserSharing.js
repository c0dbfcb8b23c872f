const DOWNLOAD_URL_LIFETIME_MS = 60_000;

async function downloadFile({ name, mimeType, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
}

/** Opens the browser's file chooser. Resolves to a File, or to null if it is cancelled. */
export function chooseFile(attributes) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** The browser's `sharing` service (see src/utils/device/deviceSharing.js). Whatever is shared downloads. */
export function createBrowserSharing(files) {
  return {
    shareText: ({ title, text }) =>
      downloadFile({ name: `${title}.txt`, mimeType: 'text/plain', bytes: new TextEncoder().encode(text) }),
    shareFile: downloadFile,
    async saveFile({ uri, name, mimeType }) {
      await downloadFile({ name, mimeType, bytes: await files.readUri(uri) });
      return true;
    },
    async pickFile({ maxByteCount }) {
      const file = await chooseFile();
      if (!file) return null;
      const uri =
        file.size > 0 && file.size <= maxByteCount ? await files.writeCacheFile(file.name, file) : null;
      return { name: file.name, byteCount: file.size, uri };
    },
  };
}
