import { CachesDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { createId } from '../storage/changes.js';

export const CACHE_DIRECTORY = `${CachesDirectoryPath}/transfers`;

const RESERVED_CHARACTERS = /[\\/:*?"<>|\r\n\t]/g;

/** Returns an unused absolute path in the cache that ends in `fileName`, which may contain user text. */
export async function createCachePath(fileName) {
  const directory = `${CACHE_DIRECTORY}/${createId()}`;
  await mkdir(directory);
  return `${directory}/${fileName.replace(RESERVED_CHARACTERS, '-')}`;
}
