import { createStore } from '../store';
import { currentSession } from './session';

/** The e-mail address that the entry screens hand each other, kept out of their links. Null while signing in by SMS. */
export const signInAddress = createStore<string | null>(null);

currentSession.subscribe(() => signInAddress.set(null));
