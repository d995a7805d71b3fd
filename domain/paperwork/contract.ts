import { type InferType, mixed } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, id, optional, paragraph, shape, wholeNumber, yesOrNo } from '../contract/fields';
import { reply } from '../contract/reply';
import { INDIAN_STATES } from '../india/states';
import { askedWhen, labelledChoice } from '../intake/fields';
import type { KnownOwner } from '../intake/owner';
import { matterParams } from '../matters/contract';
import { phrase } from '../wording/phrase';
import { PRINTOUT_NAMES } from './papers';
import { patentFindings } from './patent-checklist';

const sheetSection = shape({
  title: reply.text,
  entries: reply.list(shape({ label: reply.text, value: reply.text })),
});
export type SheetSection = InferType<typeof sheetSection>;

export const filingSheet = shape({ form: reply.text, sections: reply.list(sheetSection) });
export type FilingSheet = InferType<typeof filingSheet>;

const note = optional(paragraph(phrase('paperwork.amend.reason.missing'), 1000));
export const amendmentNote = shape({ note });

const printoutParams = shape({
  matterId: id(),
  printout: labelledChoice(PRINTOUT_NAMES, phrase('paperwork.unknown')),
});

const stampValues = shape({
  items: reply.list(shape({ state: reply.oneOf(INDIAN_STATES), valueInr: reply.paise.nullable() })),
});
export type StampValues = InferType<typeof stampValues>;

export const paperworkApi = {
  lastOwner: endpoint({
    method: 'GET',
    path: '/matters/last-owner',
    summary:
      "The owner named in the caller's latest filing, and all recent owners, to start the next one from",
    roles: WHO_MAY.instruct,
    response: shape({
      owner: reply.json<KnownOwner>().nullable(),
      recent: reply.json<KnownOwner[]>(),
    }),
  }),
  requestPapers: endpoint({
    method: 'POST',
    path: '/matters/:matterId/papers',
    summary: 'Request every paper that this filing needs and that has not been asked for',
    roles: WHO_MAY.prepare,
    params: matterParams,
    response: reply.nothing,
  }),
  printoutLink: endpoint({
    method: 'GET',
    path: '/matters/:matterId/printouts/:printout/link',
    summary: "A link to a filled-in paper, or to the expert's filing sheet",
    roles: WHO_MAY.followWork,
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
  attachStamp: endpoint({
    method: 'PUT',
    path: '/matters/:matterId/e-stamp',
    summary:
      'Attach the e-stamp for an authorisation that is still to be signed, so that the client buys none',
    roles: WHO_MAY.prepare,
    params: matterParams,
    body: shape({ documentId: id() }),
    response: reply.nothing,
  }),
  stampValues: endpoint({
    method: 'GET',
    path: '/admin/stamp-values',
    summary: 'The stamp that an authorisation needs in each state, where it has been set',
    roles: WHO_MAY.operate,
    response: stampValues,
  }),
  setStampValue: endpoint({
    method: 'PUT',
    path: '/admin/stamp-values',
    summary: "Set a state's stamp value in paise, or clear it with null. Requests made from now on state it",
    roles: WHO_MAY.operate,
    body: shape({
      state: choice(INDIAN_STATES, phrase('owners.state.missing')),
      valueInr: wholeNumber(phrase('paperwork.stampValue.wrong'), 100, 1_000_000).nullable(),
    }),
    response: stampValues,
  }),
  filingSheet: endpoint({
    method: 'GET',
    path: '/matters/:matterId/filing-sheet',
    summary: "The particulars in the official form's order",
    roles: WHO_MAY.prepare,
    params: matterParams,
    response: filingSheet,
  }),
  amend: endpoint({
    method: 'POST',
    path: '/matters/:matterId/amendments',
    summary: 'Replace the particulars before filing, and send them for approval',
    roles: WHO_MAY.file,
    params: matterParams,
    body: shape({ intake: mixed<object>().required(phrase('paperwork.amend.missing')), note }),
    response: shape({ amendmentId: reply.id }),
  }),
  answerAmendment: endpoint({
    method: 'POST',
    path: '/matters/:matterId/amendments/:amendmentId/answer',
    summary: 'Approve the amended particulars, or ask for a change',
    roles: WHO_MAY.instruct,
    params: shape({ matterId: id(), amendmentId: id() }),
    body: shape({
      approves: yesOrNo(),
      askedChange: askedWhen(
        'approves',
        (approves) => approves === false,
        paragraph(phrase('paperwork.amendment.ask.missing'), 1000),
      ),
    }),
    response: reply.nothing,
  }),
  saveChecklist: endpoint({
    method: 'PUT',
    path: '/matters/:matterId/checklist',
    summary: "Record a patent's legal checklist",
    roles: WHO_MAY.file,
    params: matterParams,
    body: patentFindings,
    response: reply.nothing,
  }),
};
