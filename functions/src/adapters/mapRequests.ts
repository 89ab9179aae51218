import pLimit from 'p-limit';

/** Per source, so that a long one leaves room in the adapter's queue for the others. */
const MAX_PENDING_REQUESTS = 4;

/** Like `Promise.all` with a bound, but starts no further request once one has failed. */
export async function mapRequests<Item, Result>(
  items: Item[],
  sendRequest: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const limitConcurrency = pLimit(MAX_PENDING_REQUESTS);
  try {
    return await limitConcurrency.map(items, sendRequest);
  } finally {
    limitConcurrency.clearQueue();
  }
}
