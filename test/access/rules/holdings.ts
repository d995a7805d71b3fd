import { clientsApi } from '@mohar/domain/clients/contract';
import { documentsApi } from '@mohar/domain/documents/contract';
import { portfolioApi } from '@mohar/domain/portfolio/contract';
import { renewalsApi } from '@mohar/domain/renewals/contract';
import { samplePdf } from '../../support/documents';
import { anyone, applicant, either, expert, type Facts, linkHolder } from '../rule';

const details = {
  type: 'trademark',
  title: 'Nilgiri Mist',
  registrationNo: '7123456',
  niceClass: 30,
  registeredOn: '2021-03-05',
  expiresOn: '2029-11-04',
};
const portfolio = {
  file: new File(
    [`Type,Brand,Reg. No.,Class,Registered on,Valid till\n${Object.values(details).join()}`],
    'marks.csv',
  ),
};
const onRegistration =
  (body?: object) =>
  ({ registrationId }: Facts) => ({ params: { matterId: registrationId }, body });

export const HOLDING_RULES = [
  applicant(documentsApi.list),
  applicant(documentsApi.list, { query: { search: 'pdf' } }),
  applicant(documentsApi.usage),
  either(documentsApi.upload, { file: samplePdf() }),
  either(documentsApi.upload, ({ threadId }) => ({ file: samplePdf(), query: { threadId } })),
  either(documentsApi.get),
  either(documentsApi.link),
  ...[documentsApi.get, documentsApi.link, documentsApi.remove].map((endpoint) =>
    applicant(endpoint, ({ looseDocumentId }) => ({ params: { documentId: looseDocumentId } })),
  ),
  linkHolder(documentsApi.content),
  applicant(documentsApi.rename, { body: { name: 'Label' } }),
  applicant(documentsApi.move, { body: { folder: 'evidence' } }),

  applicant(renewalsApi.list),
  applicant(renewalsApi.add, { body: details }),
  either(renewalsApi.correct, { body: details }, { stoppedBy: 'with_expert' }),
  applicant(renewalsApi.remove, onRegistration()),
  applicant(renewalsApi.mute, onRegistration({ isMuted: true })),
  expert(renewalsApi.setExpiry, ({ renewedId, inDays }) => ({
    params: { matterId: renewedId },
    body: { expiresOn: inDays(900), reason: 'As on the register' },
  })),

  anyone(portfolioApi.template),
  either(portfolioApi.preview, { ...portfolio, query: { choices: '{}' } }),
  either(portfolioApi.import, { ...portfolio, query: { choices: '{}' } }),
  either(portfolioApi.imports),
  applicant(portfolioApi.undo),
  expert(portfolioApi.undo, ({ firmImportId }) => ({ params: { portfolioImportId: firmImportId } })),
  either(portfolioApi.reportLink, ({ userId }) => ({ params: { clientId: userId, format: 'xlsx' } })),
  linkHolder(portfolioApi.report, ({ userId }) => ({
    params: { clientId: userId, format: 'xlsx', readerId: userId },
  })),

  expert(clientsApi.list),
  expert(clientsApi.add, { body: { name: 'Lobo Labs' } }),
  expert(clientsApi.inviteAll),
  expert(clientsApi.get),
  expert(clientsApi.change, { body: { name: 'Lobo Looms', phone: '6100000009' } }),
  expert(clientsApi.invite, { body: {} }, { stoppedBy: 'no_number' }),
  expert(clientsApi.matters),
  expert(clientsApi.addMatter, { body: details }),
];
