import { fileURLToPath } from 'node:url';

// Entry points pass this to the store, because Jest cannot load a module that uses import.meta.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));
