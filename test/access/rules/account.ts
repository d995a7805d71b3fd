import { accountsApi } from '@mohar/domain/accounts/contract';
import { TERMS_VERSION } from '@mohar/domain/accounts/terms';
import { calendarApi } from '@mohar/domain/docket/calendar-contract';
import { newsApi } from '@mohar/domain/news/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { privacyApi } from '@mohar/domain/privacy/contract';
import { profileApi } from '@mohar/domain/profile/contract';
import { newEmail, newPhone } from '../../support/server';
import { anyone, applicant, either, expert, linkHolder, signedIn } from '../rule';

const profile = { name: 'Kiran Shah', state: 'Gujarat' };
const currentPassword = 'a long secret';
const password = 'another long secret';

export const ACCOUNT_RULES = [
  anyone(accountsApi.sendPhoneCode, { body: { phone: newPhone() } }),
  anyone(accountsApi.verifyPhoneCode, ({ proofs }) => ({ body: proofs.phone })),
  anyone(accountsApi.confirmReturn, ({ proofs }) => ({ body: proofs.idleAccount })),
  anyone(accountsApi.createAccount, ({ proofs }) => ({
    body: { ...proofs.newNumber, ...profile, acceptsTerms: true },
  })),
  anyone(accountsApi.sendSignUpEmailCode, { body: { email: newEmail() } }),
  anyone(accountsApi.verifySignUpEmail, ({ proofs }) => ({ body: { ...proofs.signUp, password } })),
  anyone(accountsApi.signInWithPassword, ({ email }) => ({ body: { email, password: currentPassword } })),
  anyone(accountsApi.sendResetCode, { body: { email: newEmail() } }),
  anyone(accountsApi.resetPassword, ({ email, proofs }) => ({ body: { email, ...proofs.reset, password } })),
  signedIn(accountsApi.signOut),
  signedIn(accountsApi.me),

  signedIn(profileApi.update, { body: profile }),
  applicant(profileApi.chooseLanguage, { body: { language: 'en' } }),
  signedIn(profileApi.acceptTerms, { body: { version: TERMS_VERSION } }),
  signedIn(profileApi.proveByPassword, { body: { currentPassword } }),
  signedIn(profileApi.sendProofCode, { body: { via: 'phone' } }),
  signedIn(profileApi.proveByCode, ({ proofs }) => ({ body: proofs.presentPhone })),
  signedIn(profileApi.sendPhoneCode, { body: { address: newPhone() } }),
  signedIn(profileApi.changePhone, ({ proofs }) => ({ body: proofs.nextPhone })),
  signedIn(profileApi.sendEmailCode, { body: { address: newEmail() } }),
  signedIn(profileApi.changeEmail, ({ proofs }) => ({ body: proofs.nextEmail })),
  signedIn(profileApi.changePassword, { body: { currentPassword, password } }),
  signedIn(profileApi.setPassword, ({ proofs }) => ({ body: { ...proofs.reset, password } })),
  signedIn(profileApi.devices),
  applicant(profileApi.signOutDevice),
  expert(profileApi.signOutDevice, ({ expertSessionId }) => ({ params: { sessionId: expertSessionId } })),
  signedIn(profileApi.signOutOthers),

  either(notificationsApi.list, {}, { isHistory: true }),
  either(notificationsApi.unread),
  applicant(notificationsApi.markRead),
  expert(notificationsApi.markRead, (facts) => ({ params: { notificationId: facts.expertNotificationId } })),
  either(notificationsApi.markAllRead, {}, { isHistory: true }),
  either(notificationsApi.preferences),
  either(notificationsApi.setPreference, { params: { topic: 'news' }, body: { push: true, mail: true } }),
  either(notificationsApi.registerDevice, { body: { platform: 'android', token: 'a-push-token' } }),
  either(notificationsApi.unregisterDevice),

  either(calendarApi.status),
  either(calendarApi.create),
  either(calendarApi.revoke),
  anyone(calendarApi.feed, ({ calendarToken }) => ({ params: { token: calendarToken } })),

  anyone(newsApi.list),
  anyone(newsApi.article),

  anyone(privacyApi.operator),
  applicant(privacyApi.holdings),
  applicant(privacyApi.exportLink),
  linkHolder(privacyApi.export),
  applicant(privacyApi.requestDeletion, { body: { understands: true } }, { stoppedBy: 'active_matters' }),
  applicant(privacyApi.cancelDeletion),
];
