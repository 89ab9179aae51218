import { CuebookError } from '@cuebook/core/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { openWriteQueue } from './writeQueue';

const createWrite = (name) => ({ kind: 'delete', path: `users/user/bookmarks/${name}` });

async function openQueue({
  isOnline = true,
  userId = 'user',
  sendWrite = jest.fn(async () => undefined),
} = {}) {
  const connectivity = createStore(() => ({ isOnline }));
  return {
    connectivity,
    sendWrite,
    queue: await openWriteQueue({ userId, connectivity, sendWrite }),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  return AsyncStorage.clear();
});

test('sends the writes of an earlier start in their order', async () => {
  const writes = Array.from({ length: 12 }, (_, index) => createWrite(index));
  const offline = await openQueue({ isOnline: false });
  for (const write of writes) await offline.queue.enqueue(write, 'Delete');

  const { sendWrite } = await openQueue();
  await jest.runAllTimersAsync();

  expect(sendWrite.mock.calls.flat()).toEqual(writes);
});

test("does not send another account's writes", async () => {
  const offline = await openQueue({ isOnline: false });
  await offline.queue.enqueue(createWrite('first'), 'Delete');

  const { sendWrite } = await openQueue({ userId: 'otherUser' });
  await jest.runAllTimersAsync();

  expect(sendWrite).not.toHaveBeenCalled();
});

test('repeats a write after a transient error', async () => {
  const sendWrite = jest
    .fn()
    .mockRejectedValueOnce(new CuebookError('service_unavailable', 'No response'));
  const { queue } = await openQueue({ sendWrite });

  await queue.enqueue(createWrite('first'), 'Delete');
  await jest.runAllTimersAsync();

  expect(sendWrite).toHaveBeenCalledTimes(2);
  expect(queue.store.getState().entries).toEqual([]);
});

test('keeps a rejected write and continues with the next', async () => {
  const sendWrite = jest
    .fn()
    .mockRejectedValueOnce(new CuebookError('not_found', 'Source does not exist'));
  const { queue } = await openQueue({ sendWrite });

  await queue.enqueue(createWrite('first'), 'Delete the first');
  await queue.enqueue(createWrite('second'), 'Delete the second');
  await jest.runAllTimersAsync();

  expect(queue.store.getState().entries).toMatchObject([
    { description: 'Delete the first', isRejected: true },
  ]);
});
