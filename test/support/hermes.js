import { transformAsync } from '@babel/core';
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'vite';

const BINARY_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
export const HERMES_PATH = `node_modules/hermes-engine-cli/${BINARY_DIRECTORIES[process.platform]}/hermes`;
export const OUTPUT_DIRECTORY = 'build/hermes';
const RESULT_PREFIX = 'RESULT ';

// Globals that React Native's start-up code defines and the bare VM does not.
const PRELUDE = `var global = globalThis, window = globalThis, self = globalThis;
var console = { log: print, warn: print, error: print };`;

async function bundleEntry(entryPath) {
  const [{ output }] = await build({
    configFile: false,
    logLevel: 'error',
    define: { 'process.env.NODE_ENV': '"production"' },
    build: { write: false, minify: false, lib: { entry: entryPath, formats: ['iife'], name: 'entry' } },
  });
  const { code } = await transformAsync(output[0].code, {
    filename: 'bundle.js',
    configFile: false,
    compact: false,
    presets: [
      [
        'module:@react-native/babel-preset',
        { enableBabelRuntime: false, disableImportExportTransform: true },
      ],
    ],
  });
  return code;
}

/**
 * Bundles the module at `entryPath` and calls its exported `main(input)` on the Hermes VM.
 * `input` and the result, which may be a promise, must be JSON-serializable.
 */
export async function runOnHermes(entryPath, { input = null, flags = [] } = {}) {
  const scriptPath = path.join(OUTPUT_DIRECTORY, path.basename(entryPath));
  const invocation = `Promise.resolve(JSON.parse(${JSON.stringify(JSON.stringify(input))})).then(entry.main).then(
    function (result) { print('${RESULT_PREFIX}' + JSON.stringify(result)); },
    function (error) { print(error.stack || error); });`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(scriptPath, [PRELUDE, await bundleEntry(entryPath), invocation].join('\n'));

  const output = execFileSync(HERMES_PATH, ['-O', '-w', ...flags, scriptPath], {
    encoding: 'utf8',
    maxBuffer: 2 ** 28,
  });
  const resultLine = output.split('\n').find(line => line.startsWith(RESULT_PREFIX));
  if (!resultLine) throw new Error(`${entryPath} returned no result on Hermes:\n${output}`);
  return JSON.parse(resultLine.slice(RESULT_PREFIX.length));
}
