/**
 * An in-memory `sharing` service (see src/utils/device/deviceSharing.js). Its `controls` act as the user:
 *   sharedItems  every `{ title, text }` and `{ name, mimeType, bytes }` that was shared or saved
 *   fileToPick   the `{ name, bytes }` that the picker returns, or null to cancel it
 *   cancelsSave  whether the save dialog is cancelled
 */
export function createMemorySharing(files) {
  const controls = { sharedItems: [], fileToPick: null, cancelsSave: false };

  async function recordItem(item) {
    controls.sharedItems.push(item);
  }

  return {
    controls,
    shareText: recordItem,
    shareFile: recordItem,
    async saveFile({ uri, name, mimeType }) {
      if (controls.cancelsSave) return false;
      await recordItem({ name, mimeType, bytes: await files.readUri(uri) });
      return true;
    },
    async pickFile({ maxByteCount }) {
      if (!controls.fileToPick) return null;
      const { name, bytes } = controls.fileToPick;
      const isCopied = bytes.length > 0 && bytes.length <= maxByteCount;
      return {
        name,
        byteCount: bytes.length,
        uri: isCopied ? await files.writeCacheFile(name, bytes) : null,
      };
    },
  };
}
