import { createMemoryStorage } from '../../../dev/standIns/memoryStorage.js';
import { createTestBackendServices } from '../../../test/support/backendServices.js';
import { createTestClock, createTestStore } from '../../../test/support/createTestStore.js';
import { CANNED_REPLY, deferNextResponse } from '../../../test/support/fakeBackend.js';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { DEFAULT_SETTINGS } from '../../constants/settings.js';
import { ApiError } from '../api/ApiError.js';
import { updateSettings } from '../settings/settingsRecord.js';
import { createChatSession } from './chatSession.js';
import { buildThread, deleteThread } from './chatThread.js';

let storage;
let clock;
let recordStore;
let services;
let session;

async function launchApp() {
  recordStore = await createTestStore(storage, clock);
  services = createTestBackendServices();
  session = createChatSession({ recordStore, services });
}

const getThread = () =>
  buildThread(recordStore.listRecords('chatMessages'), session.state.getState().pendingIds);
const getThreadTexts = () => getThread().map(({ text }) => text);
const getLastRequest = () => services.chat.requestReply.mock.lastCall[0];
const waitUntilIdle = () => waitUntil(() => session.state.getState().pendingIds.length === 0);

async function askQuestion(text) {
  await session.sendQuestion({ text });
  await waitUntilIdle();
}

async function askWithFailure(text, code = 'timeout') {
  services.chat.requestReply.mockRejectedValueOnce(new ApiError(code));
  await askQuestion(text);
}

beforeEach(() => {
  storage = createMemoryStorage();
  clock = createTestClock();
  return launchApp();
});

test('stores the question, then the reply with its link', async () => {
  await askQuestion('First');
  expect(getThread()).toMatchObject([
    { role: 'user', text: 'First', status: 'sent' },
    { role: 'guide', status: 'sent', ...CANNED_REPLY },
  ]);
});

test('sends the last 20 messages', async () => {
  for (let index = 1; index <= 12; index += 1) await askQuestion(`Question ${index}`);
  const { messages } = getLastRequest();
  expect(messages).toHaveLength(20);
  expect([messages[1].text, messages[19].text]).toEqual(['Question 3', 'Question 12']);
});

test('sends the calculator settings', async () => {
  await recordStore.runTransaction(transaction => updateSettings(transaction, { usableWidthIn: 42 }));
  await askQuestion('First');
  expect(getLastRequest().settings).toEqual({ ...DEFAULT_SETTINGS, usableWidthIn: 42 });
});

test('omits failed questions from the context', async () => {
  await askWithFailure('First');
  await askQuestion('Second');
  expect(getLastRequest().messages).toEqual([{ role: 'user', text: 'Second' }]);
});

test('fails without a request while offline', async () => {
  services.network.setOnline(false);
  await askQuestion('First');
  expect(getThread()).toMatchObject([{ status: 'failed', failureCode: 'offline' }]);
  expect(services.chat.requestReply).not.toHaveBeenCalled();
});

test.each(['timeout', 'unavailable', 'rateLimited', 'rejected'])(
  'stores the failure code "%s"',
  async code => {
    await askWithFailure('First', code);
    expect(getThread()).toMatchObject([{ status: 'failed', failureCode: code }]);
  },
);

test('concurrent retries produce one question and one reply', async () => {
  await askWithFailure('First');
  const [question] = getThread();
  await Promise.all([session.sendQuestion(question), session.sendQuestion(question)]);
  await waitUntilIdle();
  expect(getThreadTexts()).toEqual(['First', CANNED_REPLY.text]);
});

test('a retried question moves to the end of the thread', async () => {
  await askWithFailure('First');
  await askQuestion('Second');
  await session.sendQuestion(getThread()[0]);
  await waitUntilIdle();
  expect(getThreadTexts()).toEqual(['Second', CANNED_REPLY.text, 'First', CANNED_REPLY.text]);
});

test('keeps the order when the clock moves backward', async () => {
  await askQuestion('First');
  clock.advanceHours(-5);
  await askQuestion('Second');
  expect(getThreadTexts()).toEqual(['First', CANNED_REPLY.text, 'Second', CANNED_REPLY.text]);
});

test('a question in flight during a restart is failed', async () => {
  deferNextResponse(services.chat.requestReply);
  await session.sendQuestion({ text: 'First' });
  expect(getThread()).toMatchObject([{ status: 'sending' }]);
  await launchApp();
  expect(getThread()).toMatchObject([{ status: 'failed', failureCode: 'interrupted' }]);
});

test('discards a reply that arrives after the history was cleared', async () => {
  const resolveReply = deferNextResponse(services.chat.requestReply);
  await session.sendQuestion({ text: 'First' });
  await recordStore.runTransaction(deleteThread);
  resolveReply(CANNED_REPLY);
  await waitUntilIdle();
  expect(getThread()).toEqual([]);
});

test('does not send a question that could not be stored', async () => {
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  await expect(session.sendQuestion({ text: 'First' })).rejects.toThrow('Disk full');
  await waitUntilIdle();
  expect(services.chat.requestReply).not.toHaveBeenCalled();
});
