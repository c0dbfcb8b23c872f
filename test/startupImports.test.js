import { readFileSync } from 'node:fs';
import path from 'node:path';

const STATIC_IMPORT = /^(?:import|export) [^;]*? from '([^']+)';/gm;

/** The packages that `entryPath` imports, directly or through other modules, without a dynamic import. */
function listStaticPackages(entryPath) {
  const filePaths = new Set([entryPath]);
  const packageNames = new Set();
  for (const filePath of filePaths) {
    for (const [, specifier] of readFileSync(filePath, 'utf8').matchAll(STATIC_IMPORT)) {
      if (specifier.startsWith('.')) filePaths.add(path.join(path.dirname(filePath), specifier));
      else packageNames.add(specifier);
    }
  }
  return [...packageNames];
}

const startupPackages = listStaticPackages('index.js');

test('the import scan reaches the screens', () => {
  expect(startupPackages).toContain('@shopify/flash-list');
});

test.each(['pdf-lib', 'fflate', 'jpeg-js', 'papaparse'])('%s does not load at start-up', packageName => {
  expect(startupPackages.filter(name => name.includes(packageName))).toEqual([]);
});
