import { spawnSync } from 'node:child_process';

const SCRIPT = `console.log(require('@babel/core').transformSync('use(process.env.PIECEWISE_API_URL)', { filename: 'example.js' }).code)`;

function transformWithUrl(babelEnv, apiUrl) {
  const env = { ...process.env, BABEL_ENV: babelEnv, PIECEWISE_API_URL: apiUrl };
  return spawnSync(process.execPath, ['-e', SCRIPT], { env, encoding: 'utf8' });
}

test('a release build inlines an https URL', () => {
  expect(transformWithUrl('production', 'https://api.example.com').stdout).toContain(
    '"https://api.example.com"',
  );
});

test.each(['', 'http://api.example.com'])('a release build rejects the URL "%s"', apiUrl => {
  expect(transformWithUrl('production', apiUrl).stderr).toContain(
    'needs PIECEWISE_API_URL set to an https URL',
  );
});

test('a debug build defaults to the local server', () => {
  expect(transformWithUrl('development', '').stdout).toContain('"http://localhost:8787"');
});
