import { readFileSync } from 'node:fs';
import { createMemoryFiles } from '../../dev/standIns/memoryFiles.js';
import { createMemorySharing } from '../../dev/standIns/memorySharing.js';

export const readFontAsset = fontName => new Uint8Array(readFileSync(`assets/fonts/${fontName}.ttf`));

export function createTestFileServices() {
  const files = createMemoryFiles({ readFont: readFontAsset });
  return { files, sharing: createMemorySharing(files) };
}
