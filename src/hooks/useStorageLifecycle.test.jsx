import { renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { addFabrics, launchApp } from '../../test/support/backupApp.js';
import { useStorageLifecycle } from './useStorageLifecycle.js';

beforeEach(() => AppState.addEventListener.mockClear());

test.each(['inactive', 'background'])('saves a snapshot when the app state becomes %s', async appState => {
  const app = await launchApp();
  await addFabrics(app, { count: 1 });
  renderHook(() => useStorageLifecycle(app));
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState));
  await waitFor(async () => expect(await app.services.files.listFiles('snapshots')).toEqual(['1.jsonl']));
});

test('deletes the cache files of an earlier launch', async () => {
  const app = await launchApp();
  await app.services.files.writeCacheFile('pattern.pdf', Uint8Array.of(1));
  renderHook(() => useStorageLifecycle(app));
  await waitFor(() => expect(app.services.files.listUris()).toEqual([]));
});
