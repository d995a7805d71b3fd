import { APP_TOO_OLD, RELEASE, RELEASE_HEADER } from '@mohar/domain/contract/release';
import type { AxiosResponse } from 'axios';
import { createStore } from '../store';

/** How this app stands with the server. One that merely `differs` is still served. */
export const appAge = createStore<'current' | 'differs' | 'too_old'>('current');

export function noteServerRelease({ headers, data }: AxiosResponse): void {
  // A slower reply from a server that is not upgraded yet must not bring the app back.
  if (data?.code === APP_TOO_OLD || appAge.get() === 'too_old') appAge.set('too_old');
  else if (headers[RELEASE_HEADER]) appAge.set(headers[RELEASE_HEADER] === RELEASE ? 'current' : 'differs');
}
