import { copyright } from './copyright';
import { notices } from './notices';
import { design } from './design';
import { patent } from './patent';
import { proceedings } from './proceedings';
import { trademark } from './trademark';

/** Code builds these ids from a right's or a proceeding's name, so the compiler lists any that one lacks. */
export const tracks = {
  ...trademark,
  ...copyright,
  ...patent,
  ...design,
  ...proceedings,
  ...notices,
  'track.status.draft': 'Draft',
  'track.status.submitted': 'Submitted',
  'track.status.in_review': 'In review',
  'track.status.info_needed': 'Info needed',
  'track.status.filed': 'Filed',
  'track.status.objected': 'Objected',
  'track.status.hearing': 'Hearing',
  'track.status.registered': 'Registered',
  'track.status.refused': 'Refused',
  'track.status.abandoned': 'Abandoned',
  'track.status.continued': 'Continued',
  'track.status.active': 'Active',
  'track.next.draft': 'Pay to send this to an expert.',
  'track.next.submitted':
    'Your payment is received, and we are choosing your expert. There is nothing for you to do yet.',
  'track.next.info_needed': 'Your expert needs a document from you before they can file.',
  'track.next.abandoned':
    'This matter is closed, and nobody is working on it. Its papers stay in your vault.',
  'track.next.provisional':
    'Your filing date is secured. It lapses unless a complete specification is filed within 12 months of that date.',
  'track.next.continued': 'This application continues in its complete specification.',
  'track.needsNoRenewal': '{right} needs no renewal.',
  'track.lastDayToRenew':
    'The last day is {lastDay, date}. {loss, select, final {If it cannot be filed by then, {thing} can no longer be restored.} ceases {If it cannot be filed by then, {thing} ceases.} other {If it cannot be filed by then, a higher government fee is due.}} Message your expert as soon as you have paid.',
  'track.needsExpiry': 'Enter the expiry date',
  'track.fileGone': 'A file is no longer in your vault. Add it again.',
  'track.notAPicture': 'This must be a JPG or PNG picture',
  'track.whoOwns': 'Who owns {thing}?',
  'track.chooseOwner': 'Choose who owns {thing}',
  'track.unusualNumber':
    'This number is usually {form}. You can still save it if it matches the office’s paper.',
  'renewal.purpose': 'Keep a registration in force',
  'renewal.tile': 'Keep a right',
  'watch.name': 'Watch',
  'watch.purpose': 'Hear when someone comes close to what you own',
  'watch.tile': 'Spot copies',
  'consult.name': 'Consult',
  'consult.purpose': 'Talk it through with a lawyer or agent',
  'consult.tile': 'Video call',
} as const;
