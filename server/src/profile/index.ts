import { HOUR_MS } from '@mohar/domain/india/dates';
import { profileApi } from '@mohar/domain/profile/contract';
import { OneTimeCodes } from '../accounts/one-time-codes';
import { endSessions } from '../accounts/sessions';
import type { FeatureHost } from '../platform/feature-host';
import { limitTries } from '../platform/rate-limits';
import { accountMailJob, numberChangedJob } from './account-notices';
import { changeContact } from './change-contact';
import { changePassword, setPassword } from './change-password';
import { listDevices, signOutDevice } from './devices';
import { updateProfile } from './update-profile';

const NEW_CONTACT_CODES_AN_HOUR = 10;

export function registerProfile(host: FeatureHost): void {
  const { routes, jobs, ports } = host;
  const codes = new OneTimeCodes(host);

  routes.handle(profileApi.update, ({ work, actor, body }) =>
    updateProfile(work, actor.id, { ...body, businessName: body.businessName ?? null }),
  );
  for (const sendCode of [profileApi.sendPhoneCode, profileApi.sendEmailCode]) {
    routes.handle(sendCode, async ({ work, actor, body, request }) => {
      await limitTries(work, `new contacts of ${actor.id}`, NEW_CONTACT_CODES_AN_HOUR, HOUR_MS);
      await codes.send(work, { purpose: 'new_contact', address: body.address }, request.ip);
    });
  }
  routes.handle(profileApi.changePhone, ({ work, actor, body }) =>
    changeContact(work, codes, actor.id, 'phone', body),
  );
  routes.handle(profileApi.changeEmail, ({ work, actor, body }) =>
    changeContact(work, codes, actor.id, 'email', body),
  );
  routes.handle(profileApi.changePassword, ({ work, actor, body }) => changePassword(work, actor, body));
  routes.handle(profileApi.setPassword, ({ work, actor, body }) => setPassword(work, codes, actor, body));
  routes.handle(profileApi.devices, ({ work, actor, query }) => listDevices(work, actor, query));
  routes.handle(profileApi.signOutDevice, ({ work, actor, params }) =>
    signOutDevice(work, actor.id, params.sessionId),
  );
  routes.handle(profileApi.signOutOthers, async ({ work, actor }) => {
    await endSessions(work, actor.id, { except: actor.sessionId });
  });

  jobs.handle(accountMailJob, (_work, { to, subject, text }) =>
    ports.mail.send({
      to,
      subject,
      text: `${text}\n\nIf this was not you, write to ${host.settings.grievance.email} at once.`,
    }),
  );
  jobs.handle(numberChangedJob, (_work, { to, newEnding }) =>
    ports.sms.send({ to, template: 'moved', values: [newEnding] }),
  );
}
