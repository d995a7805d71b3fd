import { accountsApi } from '@mohar/domain/accounts/contract';
import type { FeatureHost } from '../platform/feature-host';
import { languageOf } from '../platform/word-reply';
import { OneTimeCodes } from './one-time-codes';
import { endSessions } from './sessions';
import { resetPassword, signInWithPassword } from './sign-in-by-password';
import { confirmReturn, verifyPhoneCode } from './sign-in-by-phone';
import { createAccount, verifySignUpEmail } from './sign-up';
import { describeUser } from './users';

export function registerAccounts(host: FeatureHost): void {
  const { routes, jobs } = host;
  const codes = new OneTimeCodes(host);

  routes.handle(accountsApi.sendPhoneCode, ({ work, body, request }) =>
    codes.send(work, { purpose: 'sign_in', address: body.phone }, request),
  );
  routes.handle(accountsApi.verifyPhoneCode, ({ work, body, request }) =>
    verifyPhoneCode(work, codes, body, request),
  );
  routes.handle(accountsApi.confirmReturn, ({ work, body }) => confirmReturn(work, codes, body));
  routes.handle(accountsApi.createAccount, ({ work, body, request }) =>
    createAccount(work, body, languageOf(request)),
  );
  routes.handle(accountsApi.sendSignUpEmailCode, ({ work, body, request }) =>
    codes.send(work, { purpose: 'sign_up', address: body.email }, request),
  );
  routes.handle(accountsApi.verifySignUpEmail, ({ work, body }) => verifySignUpEmail(work, codes, body));
  routes.handle(accountsApi.signInWithPassword, ({ work, body, request }) =>
    signInWithPassword(work, body, request.ip),
  );
  routes.handle(accountsApi.sendResetCode, ({ work, body, request }) =>
    codes.send(work, { purpose: 'reset', address: body.email }, request),
  );
  routes.handle(accountsApi.resetPassword, ({ work, body }) => resetPassword(work, codes, body));
  routes.handle(accountsApi.signOut, async ({ work, actor }) => {
    await endSessions(work, actor.id, { only: actor.sessionId, keepsCalendar: true });
  });
  routes.handle(accountsApi.me, ({ work, actor }) => describeUser(work, actor.id));

  jobs.sweep('accounts.drop-expired', async ({ db, now }) => {
    for (const table of ['sessions', 'oneTimeCodes', 'signInTickets'] as const) {
      await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
    }
  });
}
