import { Refusal } from '@mohar/domain/contract/refusal';
import { APP_TOO_OLD, OLDEST_APP_SERVED, RELEASE, RELEASE_HEADER } from '@mohar/domain/contract/release';
import { phrase } from '@mohar/domain/wording/phrase';
import type { onRequestHookHandler } from 'fastify';

const byNumber = new Intl.Collator('en', { numeric: true });

/** Names this release, and turns away an app that is too old before it can change anything. */
export const compareReleases: onRequestHookHandler = (request, reply, done) => {
  reply.header(RELEASE_HEADER, RELEASE);
  const app = request.headers[RELEASE_HEADER];
  if (!app || byNumber.compare(String(app), OLDEST_APP_SERVED) >= 0) done();
  else done(new Refusal(426, { code: APP_TOO_OLD, message: phrase('upgrade.appTooOld') }));
};
