import { TERMS_VERSION } from '@mohar/domain/accounts/terms';
import { conflict } from '@mohar/domain/contract/refusal';
import { HOUR_MS } from '@mohar/domain/india/dates';
import { profileApi } from '@mohar/domain/profile/contract';
import { phrase, say, word } from '@mohar/domain/wording/phrase';
import { accountMailJob, numberChangedJob } from '../accounts/account-notices';
import { OneTimeCodes } from '../accounts/one-time-codes';
import { replacePassword } from '../accounts/replace-password';
import { endSessions } from '../accounts/sessions';
import { changeProfile, chosenLanguage, describeUser } from '../accounts/users';
import type { FeatureHost } from '../platform/feature-host';
import { limitSuccesses } from '../platform/rate-limits';
import { changeContact } from './change-contact';
import { chooseLanguage } from './choose-language';
import { listDevices, signOutDevice } from './devices';
import { contactOf, issueProof, proofCodeTarget, requirePassword } from './prove-identity';
import { inLanguage } from '@mohar/domain/wording/current-language';

const NEW_CONTACT_CODES_AN_HOUR = 10;

export function registerProfile(host: FeatureHost): void {
  const { routes, jobs, ports } = host;
  const codes = new OneTimeCodes(host);

  routes.handle(profileApi.update, ({ work, actor, body }) => changeProfile(work, actor.id, body));
  routes.handle(profileApi.chooseLanguage, ({ work, actor, body }) => chooseLanguage(work, actor.id, body));
  routes.handle(profileApi.acceptTerms, ({ work, actor, body }) => {
    if (body.version !== TERMS_VERSION) throw conflict('terms_outdated', phrase('account.terms.outdated'));
    return changeProfile(work, actor.id, { termsVersion: TERMS_VERSION, termsAcceptedAt: work.now });
  });

  routes.handle(profileApi.proveByPassword, async ({ work, actor, body }) => {
    await requirePassword(work, actor.id, body.currentPassword);
    return issueProof(work, actor);
  });
  routes.handle(profileApi.sendProofCode, async ({ work, actor, body, request }) =>
    codes.send(
      work,
      await proofCodeTarget(work, actor.id, body.via),
      request,
      await chosenLanguage(work, actor.id),
    ),
  );
  routes.handle(profileApi.proveByCode, async ({ work, actor, body }) => {
    await codes.spend(work, await proofCodeTarget(work, actor.id, body.via), body.code);
    return issueProof(work, actor);
  });
  for (const sendCode of [profileApi.sendPhoneCode, profileApi.sendEmailCode]) {
    routes.handle(sendCode, ({ work, actor, body, request }) =>
      limitSuccesses(work, `new contacts of ${actor.id}`, NEW_CONTACT_CODES_AN_HOUR, HOUR_MS, async () =>
        codes.send(
          work,
          { purpose: 'new_contact', address: body.address },
          request,
          await chosenLanguage(work, actor.id),
        ),
      ),
    );
  }
  routes.handle(profileApi.changePhone, ({ work, actor, body }) =>
    changeContact(work, codes, actor, 'phone', body),
  );
  routes.handle(profileApi.changeEmail, ({ work, actor, body }) =>
    changeContact(work, codes, actor, 'email', body),
  );
  routes.handle(profileApi.changePassword, async ({ work, actor, body }) => {
    await requirePassword(work, actor.id, body.currentPassword);
    await replacePassword(work, { ...actor, email: await contactOf(work, actor.id, 'email') }, body.password);
    return describeUser(work, actor.id);
  });
  routes.handle(profileApi.setPassword, async ({ work, actor, body }) => {
    const email = await contactOf(work, actor.id, 'email');
    await codes.spend(work, { purpose: 'reset', address: email }, body.code);
    await replacePassword(work, { ...actor, email }, body.password);
    return describeUser(work, actor.id);
  });

  routes.handle(profileApi.devices, ({ work, actor, query }) => listDevices(work, actor, query));
  routes.handle(profileApi.signOutDevice, ({ work, actor, params }) =>
    signOutDevice(work, actor.id, params.sessionId),
  );
  routes.handle(profileApi.signOutOthers, async ({ work, actor }) => {
    await endSessions(work, actor.id, { except: actor.sessionId });
  });

  jobs.handle(accountMailJob, async (work, { userId, to, subject, text }) => {
    const language = await chosenLanguage(work, userId);
    await ports.mail.send(
      inLanguage(language, () => ({
        to,
        subject: word(subject),
        text: say('mails.account.text', { text, address: host.settings.grievance.email }),
      })),
    );
  });
  jobs.handle(numberChangedJob, async (work, { userId, to, newEnding }) =>
    ports.sms.send({
      to,
      language: await chosenLanguage(work, userId),
      template: 'moved',
      values: [newEnding],
    }),
  );
}
