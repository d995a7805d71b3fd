import { parseInput } from '@mohar/domain/contract/parse-input';
import { conflict } from '@mohar/domain/contract/refusal';
import { shortNoticeWarning } from '@mohar/domain/docket/add-ons';
import { addOnFor } from '@mohar/domain/docket/cover';
import { addOnIntake } from '@mohar/domain/docket/contract';
import { QUOTED } from '@mohar/domain/docket/quotes';
import { addDays, dayInIndia } from '@mohar/domain/india/dates';
import { matterLink } from '@mohar/domain/matters/status';
import { naturePhrase, recordPhrases } from '@mohar/domain/matters/wording';
import { canBeTakenOver } from '@mohar/domain/portfolio/take-over';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { findPackage } from '../catalogue/find-packages';
import { addFirmDeadline } from '../docket/add-deadline';
import { addOnGrant } from '../docket/add-on-grant';
import { findRunning } from '../docket/find-deadlines';
import { chooseExpert } from '../experts/find-experts';
import { lockMatter, lockMatterFor, type Matter } from '../matters/find-matter';
import { matterNotice } from '../matters/matter-notice';
import { notify } from '../notifications/notify';
import type { CheckedPurchase, Grant, OrderRow, Purchase } from '../orders/grant';
import { asAccount } from '../platform/access/members';
import { toJson } from '../platform/database';
import type { Work } from '../platform/work';
import { raiseRequests } from '../requests/raise-requests';
import { handBack, takeOn } from './take-on';

const DAYS_TO_RECORD_AGENT = 7;
const AGENT_TASK = phrase('tracking.takeOver.task');

function lockWanted(work: Work, { userId, intake }: { userId: string; intake: unknown }): Promise<Matter> {
  return lockMatterFor(work, asAccount(userId), parseInput(addOnIntake, intake, work).matterId);
}

async function findTaker(work: Work, matter: Matter, offer: Pick<OrderRow, 'serviceType'>): Promise<string> {
  const link = matterLink(matter.id);
  if (!matter.isTracked) throw conflict('already_paid', phrase('tracking.takeOver.notTracked'), { link });
  if (!canBeTakenOver(matter, offer))
    throw conflict('not_needed', phrase('tracking.takeOver.notPending'), { link });
  const expert = await chooseExpert(work, matter.type, matter.threadId, matter.expertId);
  if (!expert) throw conflict('no_expert', phrase('tracking.takeOver.noExpert'));
  return expert.id;
}

async function checkTakeOver(work: Work, matter: Matter, { offer }: Purchase): Promise<CheckedPurchase> {
  await findTaker(work, matter, offer);
  const due = (await findRunning(work, matter.id)).filter(({ rule }) => addOnFor(rule));
  const variant = due[0] && addOnFor(due[0].rule);
  const dueWork =
    variant && (await findPackage(work, { grants: 'add_on', variant, serviceType: matter.type }));
  return {
    intake: { matterId: matter.id },
    companionId: dueWork?.id,
    title: matter.title,
    summary: [
      { label: naturePhrase(matter), value: matter.title },
      { label: recordPhrases(matter).applicationNo, value: matter.applicationNo ?? '' },
      ...due.map(({ title, dueOn }) => ({ label: title, value: phrase('common.day', { day: dueOn }) })),
    ],
    warning: due[0] && shortNoticeWarning(due[0].dueOn, dayInIndia(work.now)),
  };
}

async function takeOver(work: Work, order: OrderRow): Promise<Matter> {
  const matter = await lockWanted(work, order);
  const expertId = await findTaker(work, matter, order);
  const today = dayInIndia(work.now);
  // An agent who is not on the record cannot file what is due.
  const [due] = (await findRunning(work, matter.id)).filter(
    ({ party, dueOn }) => party === 'owner' && dueOn >= today,
  );
  const usual = addDays(today, DAYS_TO_RECORD_AGENT);
  const dueOn = due && due.dueOn < usual ? due.dueOn : usual;
  await addFirmDeadline(work, matter, dueOn, {
    title: AGENT_TASK,
    basis: phrase('tracking.takeOver.basis'),
    ifMissed: phrase('tracking.takeOver.ifMissed'),
  });
  await takeOn(work, matter, expertId, { isBilledOutside: false });
  await raiseRequests(work, { id: expertId }, matter.id, [
    {
      paper: 'authorisation',
      label: phrase('paperwork.paper.authorisation'),
      note: phrase('tracking.takeOver.authorisation'),
    },
  ]);
  return matter;
}

/** Add-ons, of which a tracked application can have only the take-over and quoted work. */
export const addOnOrTakeOverGrant: Grant = {
  ...addOnGrant,

  async check(work, purchase) {
    if (purchase.first?.companionId === purchase.offer.id) return addOnGrant.check(work, purchase);
    const matter = await lockWanted(work, purchase);
    if (purchase.offer.variant === 'take_over') return checkTakeOver(work, matter, purchase);
    if (matter.isTracked && purchase.offer.variant !== QUOTED)
      throw conflict('not_handled', phrase('tracking.takeOver.first'), { link: matterLink(matter.id) });
    return addOnGrant.check(work, purchase);
  },

  async fulfil(work, order, first) {
    if (order.variant !== 'take_over') return addOnGrant.fulfil(work, order, first);
    const { id } = await takeOver(work, order);
    return { link: matterLink(id), matterId: id };
  },

  async revoke(work, order) {
    if (order.variant !== 'take_over' || !order.matterId) return addOnGrant.revoke(work, order);
    const matter = await lockMatter(work, order.matterId);
    const unfiled = await work.db
      .deleteFrom('deadlines')
      .where('matterId', '=', matter.id)
      .where(sql<boolean>`title = ${toJson(AGENT_TASK)} and not closed_by_hand`)
      .returning('id')
      .executeTakeFirst();
    // Once the firm is the agent on record, a refund does not end that.
    if (!unfiled) return addOnGrant.revoke(work, order);
    await handBack(work, matter);
    const [title, body] = [phrase('tracking.takeOver.undone'), phrase('tracking.takeOver.undone.note')];
    await notify(work, { ...matterNotice(matter, matter.userId, title, body), mail: true });
  },
};
