import { createStore } from '../store';

export const isInCall = createStore(false);
