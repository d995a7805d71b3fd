import { addDays, type Day } from '@mohar/domain/india/dates';
import type { Server } from '@mohar/server/src/build-server';
import type { Work } from '@mohar/server/src/platform/work';
import type { People } from './people';

/** The one transaction that every story runs in. Its `now` moves through the past. */
export interface Stage extends Work {
  /** The real date. */
  today: Day;
  people: People;
  server: Server;
}

/** Yields each moment that it waits for. */
export type Story<Result = void> = AsyncGenerator<Date, Result, void>;

/** Stories end yesterday, since today's hour may not have come. */
export function daysAgo({ today }: Pick<Stage, 'today'>, days: number, time: string = '11:00'): Date {
  return new Date(`${addDays(today, -days)}T${time}:00+05:30`);
}

/** Interleaves the stories by time, so that invoice serials and notifications come out in order. */
export async function play(stage: Stage, stories: Story[], signal?: AbortSignal): Promise<void> {
  const waiting = stories.map((story) => ({ story, until: stage.now }));
  for (let next = waiting.shift(); next; next = waiting.shift()) {
    signal?.throwIfAborted();
    stage.now = next.until;
    const { done, value: until } = await next.story.next();
    if (done) continue;
    if (until < stage.now) throw new Error(`A demo story goes back in time, to ${until.toISOString()}`);
    waiting.splice(waiting.findLastIndex((other) => other.until <= until) + 1, 0, { ...next, until });
  }
}
