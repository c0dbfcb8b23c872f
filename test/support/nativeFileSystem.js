import { Platform } from 'react-native';
import { listChildNames, selectSubtree } from '../../dev/standIns/filePaths.js';
import { getParentDirectory } from '../../src/utils/device/fileUris.js';
import { readFontAsset } from './fileServices.js';

// A stand-in for @dr.pogodin/react-native-fs with the behavior of its iOS and Android sources: paths are not
// percent-decoded, a write needs its directory, unlink rejects on a missing path, and iOS never overwrites.

const DIRECTORY = Symbol('directory');
const nodesByPath = new Map();

export const DocumentDirectoryPath = '/App Data/Documents';
export const CachesDirectoryPath = '/App Data/Caches';
export const MainBundlePath = Platform.OS === 'ios' ? '/Piecewise.app' : undefined;

export const resetFileSystem = () => nodesByPath.clear();

function getNode(path) {
  if (!nodesByPath.has(path)) throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  return nodesByPath.get(path);
}

const readFont = (path, encoding) =>
  Buffer.from(readFontAsset(/([^/]+)\.ttf$/.exec(path)[1])).toString(encoding);

export const exists = async path => nodesByPath.has(path);
export const stat = async path => ({ size: getNode(path).length });

export async function mkdir(path) {
  for (let current = path; current !== ''; current = getParentDirectory(current))
    nodesByPath.set(current, DIRECTORY);
}

export async function readFile(path, encoding) {
  return getParentDirectory(path) === MainBundlePath
    ? readFont(path, encoding)
    : getNode(path).toString(encoding);
}

export async function readFileAssets(path, encoding) {
  if (Platform.OS !== 'android' || getParentDirectory(path) !== 'fonts')
    throw new Error(`ENOENT: no asset ${path}`);
  return readFont(path, encoding);
}

export async function read(path, length, position, encoding) {
  const end = length === 0 && Platform.OS === 'ios' ? undefined : position + length;
  return getNode(path).subarray(position, end).toString(encoding);
}

export async function readDir(path) {
  getNode(path);
  return listChildNames(nodesByPath.keys(), path).map(name => ({
    name,
    isFile: () => getNode(`${path}/${name}`) !== DIRECTORY,
  }));
}

export const writeFile = jest.fn(async (path, content, encoding) => {
  getNode(getParentDirectory(path));
  nodesByPath.set(path, Buffer.from(content, encoding));
});

export const appendFile = (path, content, encoding) =>
  writeFile(path, Buffer.concat([getNode(path), Buffer.from(content, encoding)]));

export async function unlink(path) {
  getNode(path);
  selectSubtree(nodesByPath.keys(), path).forEach(match => nodesByPath.delete(match));
}

export async function copyFile(sourcePath, targetPath) {
  if (Platform.OS === 'ios' && nodesByPath.has(targetPath)) throw new Error(`${targetPath} already exists`);
  await writeFile(targetPath, getNode(sourcePath));
}

export async function moveFile(sourcePath, targetPath) {
  await copyFile(sourcePath, targetPath);
  await unlink(sourcePath);
}
