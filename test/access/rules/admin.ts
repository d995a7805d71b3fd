import { catalogueApi } from '@mohar/domain/catalogue/contract';
import { classesApi } from '@mohar/domain/classes/contract';
import { nameListsApi } from '@mohar/domain/grounds/contract';
import { conflictsApi } from '@mohar/domain/conflicts/contract';
import { consoleApi } from '@mohar/domain/console/contract';
import { consultationsApi } from '@mohar/domain/consultations/contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { expertsApi } from '@mohar/domain/experts/contract';
import { invoicesApi } from '@mohar/domain/invoices/contract';
import { journalApi } from '@mohar/domain/journal/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { newsApi } from '@mohar/domain/news/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { operationsApi } from '@mohar/domain/operations/contract';
import { deskApi } from '@mohar/domain/operations/desk-contract';
import { booksApi } from '@mohar/domain/orders/books-contract';
import { watchesApi } from '@mohar/domain/watch/contract';
import { SAMPLE_POST } from '../../support/news';
import { newEmail, newPhone } from '../../support/server';
import { admin, applicant, type Facts, linkHolder } from '../rule';

const person = { name: 'Kiran Shah', state: 'Gujarat', phone: newPhone(), email: newEmail() };
const practice = { credential: 'advocate', credentialNo: 'G/77/2019', services: ['trademark'] };
const offer = {
  serviceType: 'trademark',
  grants: 'filing',
  variant: 'mark',
  feeTier: 'small',
  covers: ['hearing'],
  name: 'Festival offer',
  audience: 'New shops',
  inclusions: ['Filing'],
  exclusions: ['Appeals'],
  priceInr: 900_000,
  govFeeInr: 450_000,
  active: true,
};
const byExpert = ({ expertId }: Facts) => ({ query: { expertId } });
const toSpareExpert = ({ spareExpertId }: Facts) => ({ body: { expertId: spareExpertId } });

export const ADMIN_RULES = [
  admin(catalogueApi.listAll),
  admin(catalogueApi.add, { body: offer }),
  admin(catalogueApi.edit, ({ packages }) => ({ params: { packageId: packages.mark }, body: offer })),

  admin(classesApi.vocabulary),
  admin(classesApi.importTerms, { file: new File(['class,term\n30,masala tea'], 'terms.csv') }),
  admin(classesApi.removeImportedTerms),
  admin(nameListsApi.status),
  admin(nameListsApi.import, { params: { list: 'drug-names' }, file: new File(['abacavir'], 'drugs.txt') }),
  admin(nameListsApi.remove, { params: { list: 'drug-names' } }),

  admin(expertsApi.list, ({ threadId }) => ({ query: { threadId } })),
  admin(expertsApi.add, { body: { ...person, ...practice } }),
  admin(expertsApi.change, { body: practice }),
  admin(consoleApi.handOver, ({ spareExpertId }) => ({ body: { toExpertId: spareExpertId } })),
  admin(conflictsApi.misassigned),
  admin(conflictsApi.list),
  admin(conflictsApi.decide, { body: { decision: 'declined' } }),
  applicant(conflictsApi.ask),
  applicant(conflictsApi.askByNumber, {
    body: {
      applicationNo: '5550001',
      opposedMark: 'Rival',
      proprietor: 'Rival Foods',
      advertisedOn: '2020-01-06',
    },
  }),
  admin(mattersApi.listAll, byExpert),
  admin(mattersApi.assign, toSpareExpert),
  admin(watchesApi.listAll, byExpert),
  admin(watchesApi.assign, toSpareExpert),
  admin(consultationsApi.listAll, ({ expertId }) => ({ query: { period: 'upcoming', expertId } })),
  admin(consultationsApi.assign, ({ boughtCallId, expertId }) => ({
    params: { consultationId: boughtCallId },
    body: { expertId },
  })),
  admin(docketApi.listOverdue, byExpert),

  admin(booksApi.listAll, ({ userId }) => ({ query: { userId } })),
  admin(booksApi.refund, { body: { reason: 'Asked for' } }),
  admin(booksApi.listRefunds),
  admin(invoicesApi.list, ({ orderId }) => ({ query: { orderId } })),
  admin(invoicesApi.export, ({ today, inDays }) => ({ query: { from: inDays(-7), to: today } })),

  admin(journalApi.import, { file: new File(['Application No,Mark,Class\n5123456,Lotus,3'], 'entries.csv') }),
  admin(journalApi.list),
  admin(journalApi.report),
  admin(journalApi.remarks),

  admin(newsApi.listAll),
  admin(newsApi.write, { body: SAMPLE_POST }),
  admin(newsApi.edit, { body: SAMPLE_POST }),
  admin(newsApi.remove),
  admin(newsApi.previewLink),
  linkHolder(newsApi.preview),

  admin(deskApi.attention),
  admin(deskApi.figures, ({ inDays }) => ({ query: { from: inDays(-30) } })),
  admin(deskApi.setUp),
  admin(deskApi.sendTest, { body: { channel: 'sms' } }),
  admin(operationsApi.findUsers),
  admin(operationsApi.replaceNumber, { body: { phone: newPhone() } }),
  admin(operationsApi.addAdmin, { body: person }),
  admin(operationsApi.correctStaff, ({ spareExpertId }) => ({
    params: { userId: spareExpertId },
    body: { name: 'Meera Iyengar' },
  })),
  admin(operationsApi.removeStaff, ({ spareExpertId }) => ({ params: { userId: spareExpertId } })),
  admin(operationsApi.actions),
  admin(operationsApi.failedJobs),
  admin(operationsApi.retryJob),
  admin(notificationsApi.undelivered),
  admin(notificationsApi.retryUndelivered, { body: {} }),
];
