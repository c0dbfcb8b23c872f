// Builds the iOS and Android release bundles, compiles them with hermesc, and fails if either
// contains a module from a development-only directory.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'bench', 'server'];
const HERMESC_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

function buildBundle(platform, bundlePath) {
  const options = {
    platform,
    dev: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    minify: 'false',
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync('npx', ['react-native', 'bundle', ...flags], { stdio: ['ignore', 'ignore', 'inherit'] });
}

function listBundledModules(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(source => path.relative(process.cwd(), source));
}

// These bundles are only inspected, never run.
process.env.PIECEWISE_API_URL ??= 'https://api.example.com';

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  buildBundle(platform, bundlePath);

  const modules = listBundledModules(bundlePath);
  if (!modules.includes('index.js')) throw new Error(`The ${platform} source map does not list index.js`);
  const forbiddenModules = modules.filter(file => FORBIDDEN_DIRECTORIES.includes(file.split(path.sep)[0]));
  if (forbiddenModules.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${forbiddenModules.join(', ')}`);
  }

  execFileSync(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${modules.length} modules, none from dev/, ${megabytes} MB of bytecode`);
}
