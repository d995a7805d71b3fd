import { type InferType, mixed } from 'yup';
import { APPLICANT_OR_EXPERT } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { id, optional, paragraph, shape, yesOrNo } from '../contract/fields';
import { reply } from '../contract/reply';
import { askedWhen, labelledChoice } from '../intake/fields';
import type { KnownOwner } from '../intake/owner';
import { matterParams } from '../matters/contract';
import { PRINTOUT_NAMES } from './papers';
import { patentFindings } from './patent-checklist';

const sheetSection = shape({
  title: reply.text,
  entries: reply.list(shape({ label: reply.text, value: reply.text })),
});
export type SheetSection = InferType<typeof sheetSection>;

const filingSheet = shape({ form: reply.text, sections: reply.list(sheetSection) });
export type FilingSheet = InferType<typeof filingSheet>;

const note = optional(paragraph('Say why', 1000));
export const amendmentNote = shape({ note });

const printoutParams = shape({
  matterId: id(),
  printout: labelledChoice(PRINTOUT_NAMES, 'Not a known paper'),
});

export const paperworkApi = {
  lastOwner: endpoint({
    method: 'GET',
    path: '/matters/last-owner',
    summary: "The owner named in the caller's latest filing, to start the next one from",
    roles: ['applicant'],
    response: shape({ owner: reply.json<KnownOwner>().nullable() }),
  }),
  requestPapers: endpoint({
    method: 'POST',
    path: '/matters/:matterId/papers',
    summary: 'Request every paper that this filing needs and that has not been asked for',
    roles: ['expert'],
    params: matterParams,
    response: reply.nothing,
  }),
  printoutLink: endpoint({
    method: 'GET',
    path: '/matters/:matterId/printouts/:printout/link',
    summary: "A link to a filled-in paper, or to the expert's filing sheet",
    roles: APPLICANT_OR_EXPERT,
    params: printoutParams,
    response: reply.signedLink,
  }),
  printout: endpoint({
    method: 'GET',
    path: '/matters/:matterId/printouts/:printout',
    summary: 'A filled-in paper or filing sheet',
    roles: 'signed_link',
    params: printoutParams,
    response: 'application/pdf',
  }),
  filingSheet: endpoint({
    method: 'GET',
    path: '/matters/:matterId/filing-sheet',
    summary: "The particulars in the official form's order",
    roles: ['expert'],
    params: matterParams,
    response: filingSheet,
  }),
  amend: endpoint({
    method: 'POST',
    path: '/matters/:matterId/amendments',
    summary: 'Replace the particulars before filing, and send them for approval',
    roles: ['expert'],
    params: matterParams,
    body: shape({ intake: mixed<object>().required('Give the amended particulars'), note }),
    response: shape({ amendmentId: reply.id }),
  }),
  answerAmendment: endpoint({
    method: 'POST',
    path: '/matters/:matterId/amendments/:amendmentId/answer',
    summary: 'Approve the amended particulars, or ask for a change',
    roles: ['applicant'],
    params: shape({ matterId: id(), amendmentId: id() }),
    body: shape({
      approves: yesOrNo(),
      askedChange: askedWhen(
        'approves',
        (approves) => approves === false,
        paragraph('Say what should change', 1000),
      ),
    }),
    response: reply.nothing,
  }),
  saveChecklist: endpoint({
    method: 'PUT',
    path: '/matters/:matterId/checklist',
    summary: "Record a patent's legal checklist",
    roles: ['expert'],
    params: matterParams,
    body: patentFindings,
    response: reply.nothing,
  }),
};
