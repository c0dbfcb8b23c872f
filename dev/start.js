// `npm run dev`. With `--build <mode>` it serves a bundled build, as browser tests and benchmarks do.
import { parseArgs } from 'node:util';
import { build, createServer, preview } from 'vite';
import { startDevServer } from './server/startDevServer.js';

const { values: options } = parseArgs({ options: { build: { type: 'string' } } });
const apiPort = Number(process.env.API_PORT ?? 8787);
const serverOptions = {
  host: 'localhost',
  port: Number(process.env.WEB_PORT ?? 5173),
  strictPort: true,
  // The page reaches the backend through its own origin, so the backend needs no CORS.
  proxy: { '/api/': { target: `http://127.0.0.1:${apiPort}`, rewrite: path => path.slice('/api'.length) } },
};

async function startWebServer() {
  if (!options.build) return (await createServer({ server: serverOptions })).listen();
  process.env.NODE_ENV = options.build;
  await build({ mode: options.build, logLevel: 'error' });
  return preview({ mode: options.build, preview: serverOptions });
}

await startDevServer({ port: apiPort });
(await startWebServer()).printUrls();
