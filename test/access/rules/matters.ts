import { consoleApi } from '@mohar/domain/console/contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { requestsApi } from '@mohar/domain/requests/contract';
import { quotesApi } from '@mohar/domain/docket/quotes';
import { abroadApi } from '@mohar/domain/abroad/contract';
import { MADRID } from '../../support/abroad';
import { sampleTrademark } from '../../support/intakes';
import { admin, applicant, either, expert, linkHolder } from '../rule';

const reason = 'Entered by mistake';
const authorisation = { params: { printout: 'authorisation' } };

export const MATTER_RULES = [
  applicant(overviewApi.home),
  either(overviewApi.matter),
  applicant(mattersApi.list),
  applicant(mattersApi.counts),
  either(mattersApi.timeline),
  expert(mattersApi.move, ({ patentId }) => ({
    params: { matterId: patentId },
    body: { to: 'filed', applicationNo: '202741099999' },
  })),
  expert(mattersApi.takeBack, ({ provisionalId }) => ({
    params: { matterId: provisionalId },
    body: { status: 'filed', reason },
  })),
  expert(mattersApi.correct, ({ objectedId }) => ({
    params: { matterId: objectedId },
    body: { applicationNo: '5123999', reason },
  })),
  applicant(mattersApi.withdraw, { body: { reason } }),
  applicant(mattersApi.askForExpert, ({ registrationId }) => ({ params: { matterId: registrationId } })),

  expert(requestsApi.raise, { body: { label: 'An invoice' } }),
  either(requestsApi.answer, ({ documentId }) => ({ body: { documentId } })),
  expert(requestsApi.reject, ({ answeredRequestId }) => ({
    params: { requestId: answeredRequestId },
    body: { reason },
  })),
  either(requestsApi.answer, ({ documentId, answerId }) => ({
    body: { documentId, furtherPageIds: [answerId] },
  })),
  expert(requestsApi.cancel),
  either(requestsApi.documents),
  either(requestsApi.attach, ({ patentId, documentId }) => ({
    params: { matterId: patentId },
    body: { documentId },
  })),
  applicant(requestsApi.detach, {}, { partnerGets: 409 }),

  applicant(paperworkApi.lastOwner),
  expert(paperworkApi.requestPapers),
  either(paperworkApi.printoutLink, authorisation),
  expert(paperworkApi.printoutLink, { params: { printout: 'filing_sheet' } }),
  linkHolder(paperworkApi.printout, authorisation),
  expert(paperworkApi.filingSheet),
  expert(
    paperworkApi.attachStamp,
    ({ patentId, documentId }) => ({ params: { matterId: patentId }, body: { documentId } }),
    { stoppedBy: 'nothing_to_sign' },
  ),
  admin(paperworkApi.stampValues),
  admin(paperworkApi.setStampValue, { body: { state: 'Goa', valueInr: 10_000 } }),
  expert(paperworkApi.amend, ({ logoId }) => ({
    body: { intake: sampleTrademark({ logoDocumentId: logoId }) },
  })),
  // A matter keeps only its latest amendment, so any other id is taken for one that was replaced.
  applicant(
    paperworkApi.answerAmendment,
    { body: { approves: false, askedChange: 'Keep the old name' } },
    { refusedWith: 409 },
  ),
  expert(paperworkApi.saveChecklist, ({ patentId }) => ({
    params: { matterId: patentId },
    body: { novelty: { verdict: 'met' } },
  })),

  either(docketApi.list),
  either(docketApi.hearings),
  expert(docketApi.recordStep, ({ objectedId, deadlineId, documentId, stepId, today }) => ({
    params: { matterId: objectedId },
    body: { step: 'reply_filed', happenedOn: today, deadlineId, documentId, oppositionId: stepId },
  })),
  expert(docketApi.correctStep, ({ objectedId, documentId, inDays }) => ({
    params: { matterId: objectedId },
    body: { step: 'examination_report', happenedOn: inDays(-1), documentId, reason },
  })),
  expert(docketApi.takeBackStep, ({ objectedId }) => ({
    params: { matterId: objectedId },
    body: { reason },
  })),
  expert(docketApi.addDeadline, ({ inDays }) => ({
    body: { title: 'Sign the form', dueOn: inDays(5), party: 'owner' },
  })),
  expert(docketApi.overrideDeadline, ({ objectedId, inDays }) => ({
    params: { matterId: objectedId },
    body: { dueOn: inDays(5), reason },
  })),
  expert(docketApi.closeDeadline, ({ objectedId }) => ({
    params: { matterId: objectedId },
    body: { reason },
  })),
  expert(docketApi.reopenDeadline, ({ objectedId, closedDeadlineId }) => ({
    params: { matterId: objectedId, deadlineId: closedDeadlineId },
  })),
  expert(docketApi.offerAddOn, ({ objectedId, packages }) => ({
    params: { matterId: objectedId },
    body: { packageId: packages.reply },
  })),
  applicant(quotesApi.ask, ({ objectedId }) => ({
    params: { matterId: objectedId },
    body: { subject: 'Appeal', particulars: 'If it is refused' },
  })),
  expert(quotesApi.price, ({ objectedId }) => ({
    params: { matterId: objectedId },
    body: { name: 'Filing in Nepal', priceInr: 2_500_000, govFeeInr: 0, note: 'One class' },
  })),
  applicant(quotesApi.drop, ({ objectedId }) => ({ params: { matterId: objectedId } })),
  expert(quotesApi.decline, ({ objectedId }) => ({ params: { matterId: objectedId }, body: { reason } })),
  applicant(abroadApi.askForQuote, ({ objectedId }) => ({
    params: { matterId: objectedId },
    body: { countries: ['Kenya'], particulars: 'From next spring' },
  })),
  applicant(abroadApi.setReminders, ({ objectedId }) => ({
    params: { matterId: objectedId },
    body: { isWanted: false },
  })),
  either(abroadApi.addFiling, ({ objectedId }) => ({
    params: { matterId: objectedId },
    body: { ...MADRID, number: '1900002' },
  })),
  either(abroadApi.correctFiling, ({ objectedId }) => ({
    params: { matterId: objectedId },
    body: { ...MADRID, countries: ['Kenya'], revision: 1 },
  })),
  either(abroadApi.removeFiling, ({ objectedId }) => ({ params: { matterId: objectedId } })),
  either(docketApi.dropOffer, ({ objectedId }) => ({ params: { matterId: objectedId } })),

  expert(consoleApi.queue),
  expert(consoleApi.queue, { query: { search: 'Rao' } }),
  expert(consoleApi.counts),
  expert(consoleApi.exportLink, { body: { view: 'queue' } }),
  linkHolder(consoleApi.export, { params: { view: 'queue' } }),
  linkHolder(consoleApi.exportSearch, { params: { view: 'queue', search: 'UmFv' } }),
  expert(consoleApi.notes),
  expert(consoleApi.addNote, { body: { body: 'Ask about the label' } }),
  expert(consoleApi.editNote, { body: { body: 'Ask about the label' } }),
  expert(consoleApi.deleteNote),
];
