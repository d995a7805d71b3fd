import { classesApi } from '@mohar/domain/classes/contract';
import { logosApi } from '@mohar/domain/journal/logos-contract';
import { logoCheckApi } from '@mohar/domain/logos/contract';
import { nameCheckApi } from '@mohar/domain/name-check/contract';
import { registerApi } from '@mohar/domain/register/contract';
import { alertsApi } from '@mohar/domain/watch/alerts-contract';
import { watchesApi } from '@mohar/domain/watch/contract';
import { anyone, applicant, either, expert, linkHolder, signedIn } from '../rule';

const name = { markText: 'Kaveri', niceClass: 30, description: 'Tea and coffee' };
const watched = { subject: 'Kaveri', classes: [30] };

export const REGISTER_RULES = [
  anyone(classesApi.suggest, { body: { description: name.description } }),
  signedIn(registerApi.coverage),
  linkHolder(registerApi.picture),

  anyone(nameCheckApi.checkAsVisitor, { body: name }),
  either(nameCheckApi.check, { body: name }),
  either(nameCheckApi.check, ({ matterId }) => ({ body: { ...name, matterId } })),
  either(nameCheckApi.checkLink, ({ matterId }) => ({ body: { ...name, matterId } })),
  applicant(logoCheckApi.check, ({ ownLogoId }) => ({ body: { documentId: ownLogoId } })),
  expert(logoCheckApi.check, ({ logoId }) => ({ body: { documentId: logoId } })),
  either(nameCheckApi.orderReport),
  either(nameCheckApi.orderReportLink),
  linkHolder(nameCheckApi.pdf),

  either(watchesApi.list),
  applicant(watchesApi.unspent),
  applicant(watchesApi.add, ({ matterId }) => ({ body: { kind: 'trademark', ...watched, matterId } })),
  applicant(watchesApi.add, ({ ownLogoId }) => ({
    body: { kind: 'trademark', ...watched, logoDocumentId: ownLogoId },
  })),
  either(watchesApi.get),
  applicant(watchesApi.change, ({ ownLogoId }) => ({ body: { ...watched, logoDocumentId: ownLogoId } })),
  applicant(watchesApi.renew),

  either(alertsApi.list),
  applicant(alertsApi.readAll),
  expert(alertsApi.log, ({ watchId, today }) => ({
    body: {
      watchId,
      conflictingName: 'Cauvery',
      source: 'The Journal',
      similarity: 0.8,
      isAdvertised: true,
      applicationNo: '6123456',
      advertisedOn: today,
      classes: [30],
    },
  })),
  expert(alertsApi.correct, ({ loggedAlertId }) => ({
    params: { alertId: loggedAlertId },
    body: { conflictingName: 'Cauvery', source: 'A market', similarity: 0.7 },
  })),
  expert(alertsApi.withdraw, ({ loggedAlertId }) => ({ params: { alertId: loggedAlertId } })),
  either(alertsApi.get),
  applicant(alertsApi.read),
  applicant(alertsApi.dismiss, { body: { isDismissed: true } }),
  applicant(alertsApi.escalate),

  expert(logosApi.list),
  expert(logosApi.counts),
  expert(logosApi.review, ({ entryId }) => ({ body: { entryIds: [entryId], isReviewed: true } })),
  expert(logosApi.typeWords, { body: { words: 'Sunrise' } }),
  expert(logosApi.watches),
  expert(logosApi.alert, ({ watchId }) => ({ body: { watchId, similarity: 0.8 } })),
];
