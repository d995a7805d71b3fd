import { createStore } from '../store';

/** The names of the open tab and the screens stacked on it. The last is the one shown. */
export const openScreens = createStore<string[]>([]);

/**
 * Where the app opens after the next sign-in or sign-out: a link that was waiting for a sign-in, or the start.
 * Null while the link that launched the app is still unused.
 */
export const nextStartPath = createStore<string | null>(null);
