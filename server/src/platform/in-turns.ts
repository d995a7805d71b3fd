import { setImmediate as giveWay } from 'node:timers/promises';

/** A long list, a few items at a time, with other requests served in between. */
export async function* inTurns<Item>(items: readonly Item[], size: number = 200): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    await giveWay();
    yield items.slice(start, start + size);
  }
}
