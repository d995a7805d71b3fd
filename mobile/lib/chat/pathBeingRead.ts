import { createStore } from '../store';

/** The path of the thread that the user is looking at. A notification of it needs no toast. */
export const pathBeingRead = createStore<string | null>(null);
