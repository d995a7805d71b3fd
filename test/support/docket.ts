import { docketApi } from '@mohar/domain/docket/contract';
import type { Step } from '@mohar/domain/docket/steps';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import type { Person } from './client';
import { filedMatter, type MatterOptions } from './matters';
import { buy } from './orders';
import type { TestServer } from './server';

export function goToDay(server: TestServer, day: string, time = '09:00') {
  server.clock.set(`${day}T${time}:00+05:30`);
}

/** Gives a function that returns this person's notifications since it was last called, oldest first. */
export function newsFor(person: Person) {
  const seen = new Set<string>();
  return async () => {
    const { items } = await person.call(notificationsApi.list, { query: { limit: 100 } });
    const fresh = items.filter(({ id }) => !seen.has(id)).reverse();
    for (const { id } of fresh) seen.add(id);
    return fresh.map(({ title, body }) => `${title} | ${body}`);
  };
}

/** A matter filed at the clock's time, with the expert's docket actions. */
export async function docketedMatter(server: TestServer, options: MatterOptions = {}) {
  const matter = await filedMatter(server, options);
  const { id, params, owner, expert } = matter;
  const docket = async () => (await matter.read()).docket;
  return {
    ...matter,
    docket,
    record: (step: Step, happenedOn: string, details: object = {}) =>
      expert.call(docketApi.recordStep, { params, body: { step, happenedOn, ...details } }),
    /** Each running deadline as "day title". */
    due: async () => (await docket()).running.map(({ dueOn, title }) => `${dueOn} ${title}`),
    buyAddOn: (variant: string) =>
      buy(server, owner, { grants: 'add_on', variant, serviceType: 'trademark' }, { matterId: id }),
  };
}
