import type { Listener, Work } from './work';

/** Lets a later feature take part in an earlier one's transaction without being imported by it. */
export interface Hook<Payload> {
  name: string;
  /** Never set; it only carries the type. */
  payload?: Payload;
}

export class Hooks {
  private readonly listeners = new Map<string, Listener<never>[]>();

  on<Payload>({ name }: Hook<Payload>, listener: Listener<Payload>): void {
    this.listeners.set(name, [...this.listenersOf(name), listener]);
  }

  listenersOf(name: string): Listener<never>[] {
    return this.listeners.get(name) ?? [];
  }
}

export async function announce<Payload>(
  work: Work,
  hook: Hook<Payload>,
  payload: NoInfer<Payload>,
): Promise<void> {
  for (const listener of work.hooks.listenersOf(hook.name)) await listener(work, payload as never);
}
