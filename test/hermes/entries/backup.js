import {
  addFabrics,
  exportBackupBytes,
  launchApp,
  openBackupBytes,
  readAppData,
  restoreBackupBytes,
} from '../../support/backupApp.js';

export async function main() {
  const source = await launchApp();
  await addFabrics(source, { count: 5 });
  await source.recordStore.saveSnapshot();
  const bytes = await exportBackupBytes(source);
  const target = await launchApp();
  await restoreBackupBytes(target, bytes);
  return {
    original: await readAppData(source),
    restored: await readAppData(target),
    recovered: await readAppData(await launchApp({ files: source.services.files })),
    truncationCode: await openBackupBytes(target, bytes.subarray(0, 500)).catch(error => error.code),
    archive: Array.from(bytes),
  };
}
