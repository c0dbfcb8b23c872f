import { readConfig } from './config.js';

test('the defaults listen on loopback, trust no proxy and use no model', () => {
  expect(readConfig({}, ['http'])).toEqual({
    http: expect.objectContaining({ host: '127.0.0.1', trustedProxies: [], chatRequestsPerMinute: 60 }),
  });
});

test('an empty variable counts as unset', () => {
  expect(() => readConfig({ DATABASE_URL: '' }, ['database'])).toThrow('DATABASE_URL: not set');
});

test('one model variable makes the others required', () => {
  expect(() => readConfig({ MODEL_NAME: 'small' }, [])).toThrow(
    /MODEL_BASE_URL.*MODEL_API_KEY.*ADDRESS_HASH_SECRET/s,
  );
});

test.each([
  ['TRUSTED_PROXIES', 'true', 'http'],
  ['CHAT_REQUESTS_PER_MINUTE', 'many', 'http'],
  ['DATABASE_SCHEMA', 'a"b', 'database'],
  ['SMTP_USER', 'user-without-password', 'smtp'],
])('rejects %s=%s', (name, value, sectionName) => {
  expect(() => readConfig({ SMTP_HOST: 'localhost', [name]: value }, [sectionName])).toThrow(name);
});

test('an error does not contain the invalid value', () => {
  expect(() => readConfig({ DATABASE_URL: 'mysql://user:secret@localhost' }, ['database'])).toThrow(
    new Error('Invalid environment variables:\n  DATABASE_URL: expected a postgres:// URL'),
  );
});
