// `npm run dev`. With `--build <mode>` it serves a bundled build, as browser tests and benchmarks do.
import { parseArgs } from 'node:util';
import { build, createServer, preview } from 'vite';

const { values: options } = parseArgs({ options: { build: { type: 'string' } } });
const serverOptions = { host: 'localhost', port: Number(process.env.WEB_PORT ?? 5173), strictPort: true };

async function startWebServer() {
  if (!options.build) return (await createServer({ server: serverOptions })).listen();
  process.env.NODE_ENV = options.build;
  await build({ mode: options.build, logLevel: 'error' });
  return preview({ mode: options.build, preview: serverOptions });
}

(await startWebServer()).printUrls();
