import { HttpError } from '../http/errors.js';

export function registerHealthRoute(server, { store }) {
  server.get('/health', async request => {
    try {
      await store.checkConnection();
    } catch (error) {
      request.log.error({ err: error }, 'Health check failed');
      throw new HttpError(503);
    }
    return { status: 'ok' };
  });
}
