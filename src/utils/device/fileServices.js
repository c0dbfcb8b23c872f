import { createDeviceFiles } from './deviceFiles.js';
import { createDeviceSharing } from './deviceSharing.js';

export function createFileServices() {
  const files = createDeviceFiles();
  return { files, sharing: createDeviceSharing(files) };
}
