import type { Work } from './work';

type Listener<Payload> = (work: Work, payload: Payload) => Promise<unknown>;

/** Lets a later feature take part in an earlier one's transaction without being imported by it. */
export interface Hook<Payload> {
  name: string;
  /** Never set; it only carries the type. */
  payload?: Payload;
}

export class Hooks {
  private readonly listeners = new Map<string, Listener<never>[]>();

  on<Payload>({ name }: Hook<Payload>, listener: Listener<Payload>): void {
    this.listeners.set(name, [...(this.listeners.get(name) ?? []), listener]);
  }

  listenersOf<Payload>({ name }: Hook<Payload>): Listener<Payload>[] {
    return (this.listeners.get(name) ?? []) as Listener<Payload>[];
  }
}

export async function announce<Payload>(
  work: Work,
  hook: Hook<Payload>,
  payload: NoInfer<Payload>,
): Promise<void> {
  for (const listener of work.hooks.listenersOf(hook)) await listener(work, payload);
}
