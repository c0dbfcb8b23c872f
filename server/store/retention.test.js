import { deleteExpiredRows } from './retention.js';

test('the cutoffs are 90 days for requests and the current UTC day for model usage', async () => {
  const store = { deleteRequestsMailedBefore: jest.fn(), deleteModelUsageBefore: jest.fn() };
  await deleteExpiredRows(store, new Date('2027-04-01T23:30:00Z'));
  expect(store.deleteRequestsMailedBefore).toHaveBeenCalledWith(new Date('2027-01-01T23:30:00Z'));
  expect(store.deleteModelUsageBefore).toHaveBeenCalledWith('2027-04-01');
});
