import { createBrowserFiles } from './browserFiles.js';
import { createBrowserSharing } from './browserSharing.js';
import { openBlobDatabase } from './openBlobDatabase.js';

const FONT_URLS = import.meta.glob('../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

export async function createBrowserFileServices() {
  const files = await createBrowserFiles({
    database: await openBlobDatabase('piecewise-files'),
    getFontUrl: fontName => FONT_URLS[`../../assets/fonts/${fontName}.ttf`],
  });
  return { files, sharing: createBrowserSharing(files) };
}
